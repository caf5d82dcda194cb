export const ROLES = ['owner', 'cashier', 'doctor', 'groomer', 'inventory'] as const;
export type Role = (typeof ROLES)[number];

export type InviteStatus = 'pending' | 'accepted' | 'revoked';

export const ITEM_TYPES = ['product', 'service', 'package', 'drug', 'compound'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const SERVICE_CATEGORIES = ['groom', 'hotel', 'clinic', 'other'] as const;
export type ServiceCategory = (typeof SERVICE_CATEGORIES)[number];

export const DEPARTMENTS = ['shop', 'clinic', 'grooming', 'hotel', 'other'] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const MOVEMENT_REASONS = [
  'opening',
  'receipt',
  'sale',
  'return',
  'transfer',
  'count',
  'write_off',
  'revaluation',
  'cost_correction',
] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

/** A line of type `room` pays a room charge; its `itemId` is the room's id. */
export const LINE_TYPES = [...ITEM_TYPES, 'room'] as const;
export type LineType = (typeof LINE_TYPES)[number];

export const SALE_KINDS = ['sale', 'void', 'refund'] as const;
export type SaleKind = (typeof SALE_KINDS)[number];

export const SALE_STATUSES = ['completed', 'voided'] as const;
export type SaleStatus = (typeof SALE_STATUSES)[number];

export const SALE_FLAGS = [
  'replaced_price',
  'replaced_tax_settings',
  'archived_item',
  'negative_stock',
  'charge_paid_twice',
  'missing_charge',
  'credit_used_up',
  'missing_customer',
  'duplicate_number',
  'backdated',
  'future_time',
] as const;
export type SaleFlag = (typeof SALE_FLAGS)[number];

export const PAYMENT_METHODS = ['cash', 'debit', 'credit', 'ewallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const CASH_ACCOUNTS = ['cash', 'bank', 'ewallet'] as const;
export type CashAccount = (typeof CASH_ACCOUNTS)[number];

export const CASH_CLASSES = [
  'operating_expense',
  'other_income',
  'stock_purchase',
  'doctor_payout',
  'tax_payment',
  'equipment',
  'owner_drawing',
  'owner_contribution',
  'opening_balance',
  'transfer',
] as const;
export type CashClass = (typeof CASH_CLASSES)[number];

export const CASH_ENTRY_TYPES = ['income', 'expense'] as const;
export type CashEntryType = (typeof CASH_ENTRY_TYPES)[number];

export const PET_SEXES = ['male', 'female', 'unknown'] as const;
export type PetSex = (typeof PET_SEXES)[number];

export const BOOKING_TYPES = ['groom', 'hotel', 'clinic'] as const;
export type BookingType = (typeof BOOKING_TYPES)[number];

export const BOOKING_STATUSES = [
  'booked',
  'checked_in',
  'in_service',
  'done',
  'cancelled',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const VISIT_MODES = ['outpatient', 'inpatient'] as const;
export type VisitMode = (typeof VISIT_MODES)[number];

export const VISIT_STATUSES = ['open', 'finished', 'admitted', 'discharged'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const NOTE_KINDS = ['note', 'progress', 'correction'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const MEDICINE_TYPES = ['drug', 'compound'] as const;
export type MedicineType = (typeof MEDICINE_TYPES)[number];

export const CHARGE_KINDS = ['service', 'drug', 'compound', 'room'] as const;
export type ChargeKind = (typeof CHARGE_KINDS)[number];

export const CHARGE_REVERSALS = ['cancelled', 'written_off'] as const;
export type ChargeReversal = (typeof CHARGE_REVERSALS)[number];

export const FEE_TYPES = ['fixed', 'percent'] as const;
export type FeeType = (typeof FEE_TYPES)[number];

export const FEE_ENTRY_KINDS = ['accrual', 'reversal'] as const;
export type FeeEntryKind = (typeof FEE_ENTRY_KINDS)[number];

export const REJECTION_STATUSES = ['pending', 'recorded', 'dismissed'] as const;
export type RejectionStatus = (typeof REJECTION_STATUSES)[number];
