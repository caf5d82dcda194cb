export const IMPORT_KINDS = ['items', 'customers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const ITEM_FIELDS = [
  'id',
  'name',
  'variant',
  'price',
  'cost',
  'qty',
  'minQty',
  'sku',
  'barcode',
  'category',
  'unit',
  'type',
  'serviceCategory',
  'durationMin',
  'archived',
] as const;
export type ItemField = (typeof ITEM_FIELDS)[number];

export const CUSTOMER_FIELDS = [
  'id',
  'name',
  'lastName',
  'phone',
  'email',
  'notes',
  'noMarketing',
  'acceptsMarketing',
  'petId',
  'petName',
  'species',
  'breed',
  'sex',
  'birthDate',
  'weightKg',
  'alerts',
  'deceased',
] as const;
export type CustomerField = (typeof CUSTOMER_FIELDS)[number];

export const IMPORT_FIELDS = { items: ITEM_FIELDS, customers: CUSTOMER_FIELDS };

export const REQUIRED_FIELDS = { items: ['name', 'price'], customers: ['name'] } as const;

/** The columns of the template, with which an export also starts. */
export const TEMPLATE_HEADERS = {
  items: {
    name: 'Name',
    sku: 'SKU',
    barcode: 'Barcode',
    category: 'Category',
    unit: 'Unit',
    price: 'Price',
    cost: 'Cost',
    qty: 'Stock',
    minQty: 'Minimum stock',
    type: 'Item type',
  },
  customers: {
    name: 'Customer name',
    phone: 'Phone',
    email: 'E-mail',
    notes: 'Notes',
    noMarketing: 'No marketing',
    petName: 'Pet name',
    species: 'Species',
    breed: 'Breed',
    sex: 'Sex',
    birthDate: 'Birth date',
    weightKg: 'Weight (kg)',
    alerts: 'Alerts',
    deceased: 'Deceased',
  },
} as const;

export const VENDORS = ['loyverse', 'square', 'shopify'] as const;
export type Vendor = (typeof VENDORS)[number];

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The app words each of these for users. */
export const PROBLEM_CODES = [
  'missing_column',
  'ambiguous_location',
  'ambiguous_number',
  'ambiguous_date',
  'extra_cells',
  'total_row',
  'required',
  'too_long',
  'invalid_text',
  'invalid_number',
  'negative_number',
  'out_of_range',
  'too_many_decimals',
  'rounded_code',
  'invalid_date',
  'future_date',
  'invalid_email',
  'unknown_value',
  'duplicate_row',
  'ambiguous_match',
  'sku_taken',
  'type_differs',
  'needs_components',
  'owner_only',
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];
