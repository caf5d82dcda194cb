export const cashTables = `
CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  staff_id uuid NOT NULL REFERENCES staff,
  device_id uuid NOT NULL REFERENCES devices,
  opened_at timestamptz NOT NULL,
  opening_cash bigint NOT NULL CHECK (opening_cash >= 0),
  closed_at timestamptz,
  closed_date date,
  counted_cash bigint CHECK (counted_cash >= 0),
  note text NOT NULL DEFAULT '',
  reviewed_at timestamptz,
  CHECK (num_nulls(closed_at, closed_date, counted_cash) IN (0, 3))
);
CREATE INDEX ON shifts (business_id, closed_date);
CREATE INDEX ON shifts (device_id, opened_at);

CREATE TABLE cash_categories (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  cash_class text NOT NULL CHECK (cash_class IN (
    'operating_expense', 'other_income', 'stock_purchase', 'doctor_payout', 'tax_payment',
    'equipment', 'owner_drawing', 'owner_contribution', 'opening_balance', 'transfer')),
  archived boolean NOT NULL DEFAULT false,
  UNIQUE (business_id, name)
);

CREATE TABLE cash_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  type text NOT NULL CHECK (type IN ('income', 'expense')),
  account text NOT NULL CHECK (account IN ('cash', 'bank', 'ewallet')),
  cash_class text NOT NULL CHECK (cash_class IN (
    'operating_expense', 'other_income', 'stock_purchase', 'doctor_payout', 'tax_payment',
    'equipment', 'owner_drawing', 'owner_contribution', 'opening_balance', 'transfer')),
  category_id uuid REFERENCES cash_categories,
  category text NOT NULL,
  -- Negative when money leaves the account.
  amount bigint NOT NULL CHECK (amount <> 0),
  note text NOT NULL DEFAULT '',
  shift_id uuid REFERENCES shifts,
  doctor_id uuid REFERENCES staff,
  transfer_id uuid,
  original_entry_id uuid UNIQUE REFERENCES cash_entries,
  actor_id uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL,
  CHECK ((cash_class = 'doctor_payout') = (doctor_id IS NOT NULL))
);
CREATE INDEX ON cash_entries (business_id, business_date, created_at, id);
CREATE INDEX ON cash_entries (shift_id) WHERE shift_id IS NOT NULL;
`;
