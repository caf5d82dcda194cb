export const saleTables = `
-- A void or refund has gross_sales and discounts of 0, positive returns, and every other
-- figure negative. Reports sum signed rows.
CREATE TABLE sales (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  local_hour smallint NOT NULL CHECK (local_hour BETWEEN 0 AND 23),
  number text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('sale', 'void', 'refund')),
  status text NOT NULL DEFAULT 'completed' CHECK (status IN ('completed', 'voided')),
  original_sale_id uuid REFERENCES sales,
  customer_id uuid REFERENCES customers,
  pet_id uuid REFERENCES pets,
  visit_id uuid REFERENCES visits,
  cashier_id uuid NOT NULL REFERENCES staff,
  device_id uuid REFERENCES devices,
  shift_id uuid REFERENCES shifts,
  tax_rate numeric(6, 3) NOT NULL,
  prices_include_tax boolean NOT NULL,
  rounding_increment bigint NOT NULL,
  order_discount bigint NOT NULL,
  subtotal bigint NOT NULL,
  gross_sales bigint NOT NULL,
  discounts bigint NOT NULL,
  returns bigint NOT NULL,
  net_sales bigint NOT NULL,
  tax bigint NOT NULL,
  rounding bigint NOT NULL,
  total bigint NOT NULL,
  cost_of_goods bigint NOT NULL,
  reason text NOT NULL DEFAULT '',
  flags text[] NOT NULL DEFAULT '{}',
  reviewed_at timestamptz,
  offline_created boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  CHECK ((kind = 'sale') = (original_sale_id IS NULL)),
  CHECK (net_sales = gross_sales - discounts - returns),
  CHECK (total = net_sales + tax + rounding)
);
CREATE INDEX ON sales (business_id, business_date, created_at, id);
CREATE INDEX ON sales (branch_id, business_date, created_at, id);
CREATE INDEX ON sales (business_id, business_date, created_at, id)
  WHERE flags <> '{}' AND reviewed_at IS NULL;
CREATE INDEX ON sales (business_id, business_date, created_at, id)
  WHERE kind <> 'sale' OR status = 'voided';
-- A search matches the start or the end of a number.
CREATE INDEX ON sales (business_id, upper(number) text_pattern_ops);
CREATE INDEX ON sales (business_id, reverse(upper(number)) text_pattern_ops);
CREATE INDEX ON sales (original_sale_id) WHERE original_sale_id IS NOT NULL;
CREATE UNIQUE INDEX sales_one_void_key ON sales (original_sale_id) WHERE kind = 'void';
CREATE INDEX ON sales (customer_id, business_date) WHERE customer_id IS NOT NULL;
CREATE INDEX ON sales (shift_id) WHERE shift_id IS NOT NULL;

-- Deferred, because a direct sale creates its charges before its own row.
ALTER TABLE charges ADD FOREIGN KEY (direct_sale_id) REFERENCES sales DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE package_credits (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  customer_id uuid NOT NULL REFERENCES customers,
  sale_line_id uuid NOT NULL,
  package_name text NOT NULL,
  service_id uuid NOT NULL REFERENCES items,
  total_qty numeric(18, 6) NOT NULL CHECK (total_qty >= 0),
  used_qty numeric(18, 6) NOT NULL DEFAULT 0 CHECK (used_qty >= 0),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON package_credits (sale_line_id);

CREATE TABLE sale_lines (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  sale_id uuid NOT NULL REFERENCES sales,
  line_index smallint NOT NULL,
  item_type text NOT NULL
    CHECK (item_type IN ('product', 'service', 'package', 'drug', 'compound', 'room')),
  -- An item's id, or a room's for a room charge.
  item_id uuid NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  department text NOT NULL CHECK (department IN ('shop', 'clinic', 'grooming', 'hotel', 'other')),
  qty numeric(12, 3) NOT NULL CHECK (qty <> 0),
  price bigint NOT NULL CHECK (price >= 0),
  discount bigint NOT NULL,
  gross_sales bigint NOT NULL,
  discounts bigint NOT NULL,
  returns bigint NOT NULL,
  net_sales bigint NOT NULL,
  tax bigint NOT NULL,
  cost_of_goods bigint NOT NULL,
  charge_id uuid REFERENCES charges,
  package_credit_id uuid REFERENCES package_credits,
  doctor_id uuid REFERENCES staff,
  original_line_id uuid REFERENCES sale_lines,
  UNIQUE (sale_id, line_index),
  CHECK (net_sales = gross_sales - discounts - returns)
);
CREATE INDEX ON sale_lines (charge_id) WHERE charge_id IS NOT NULL;

ALTER TABLE package_credits
  ADD FOREIGN KEY (sale_line_id) REFERENCES sale_lines DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE payments (
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  sale_id uuid NOT NULL REFERENCES sales,
  payment_index smallint NOT NULL,
  shift_id uuid REFERENCES shifts,
  method text NOT NULL CHECK (method IN ('cash', 'debit', 'credit', 'ewallet')),
  -- What was tendered; reports count net_amount.
  amount bigint NOT NULL,
  change bigint NOT NULL CHECK (change = 0 OR method = 'cash'),
  net_amount bigint NOT NULL,
  reference text NOT NULL DEFAULT '',
  PRIMARY KEY (sale_id, payment_index),
  CHECK (net_amount = amount - change)
);
CREATE INDEX ON payments (shift_id) INCLUDE (net_amount) WHERE method = 'cash';
`;
