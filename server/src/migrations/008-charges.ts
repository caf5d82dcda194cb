export const chargeTables = `
CREATE TABLE doctor_fees (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  staff_id uuid NOT NULL REFERENCES staff,
  service_id uuid NOT NULL REFERENCES items,
  fee_type text NOT NULL CHECK (fee_type IN ('fixed', 'percent')),
  value numeric(16, 3) NOT NULL CHECK (value >= 0),
  UNIQUE (service_id, staff_id)
);

CREATE TABLE charges (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  visit_id uuid REFERENCES visits,
  booking_id uuid REFERENCES bookings,
  direct_sale_id uuid,
  customer_id uuid REFERENCES customers,
  pet_id uuid REFERENCES pets,
  kind text NOT NULL CHECK (kind IN ('service', 'drug', 'compound', 'room')),
  ref_id uuid NOT NULL,
  name text NOT NULL,
  department text NOT NULL CHECK (department IN ('shop', 'clinic', 'grooming', 'hotel', 'other')),
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  price bigint NOT NULL CHECK (price >= 0),
  doctor_id uuid REFERENCES staff,
  billable boolean NOT NULL,
  paid boolean NOT NULL DEFAULT false,
  reversal text CHECK (reversal IN ('cancelled', 'written_off')),
  reversal_reason text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(visit_id, booking_id, direct_sale_id) = 1)
);
CREATE INDEX ON charges (business_id, business_date);
CREATE INDEX ON charges (business_id, branch_id) WHERE NOT paid AND reversal IS NULL;
CREATE INDEX ON charges (visit_id) WHERE visit_id IS NOT NULL;
CREATE INDEX ON charges (booking_id) WHERE booking_id IS NOT NULL;

CREATE TABLE fee_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('accrual', 'reversal')),
  doctor_id uuid NOT NULL REFERENCES staff,
  charge_id uuid NOT NULL REFERENCES charges,
  service_id uuid NOT NULL REFERENCES items,
  service_name text NOT NULL,
  fee_type text NOT NULL CHECK (fee_type IN ('fixed', 'percent')),
  fee_value numeric(16, 3) NOT NULL,
  -- Negative for a reversal.
  amount bigint NOT NULL,
  actor_id uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL,
  UNIQUE (charge_id, kind)
);
CREATE INDEX ON fee_entries (business_id, business_date);
`;
