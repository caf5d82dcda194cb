export const catalogTables = `
CREATE TABLE items (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  type text NOT NULL CHECK (type IN ('product', 'service', 'package', 'drug', 'compound')),
  name text NOT NULL,
  sku text NOT NULL DEFAULT '',
  barcode text NOT NULL DEFAULT '',
  category text NOT NULL DEFAULT '',
  department text NOT NULL CHECK (department IN ('shop', 'clinic', 'grooming', 'hotel', 'other')),
  unit text NOT NULL DEFAULT '',
  price bigint NOT NULL CHECK (price >= 0),
  cost bigint NOT NULL DEFAULT 0 CHECK (cost >= 0),
  service_category text CHECK (service_category IN ('groom', 'hotel', 'clinic', 'other')),
  duration_min integer CHECK (duration_min > 0),
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON items (business_id, type);
CREATE UNIQUE INDEX items_sku_key ON items (business_id, sku) WHERE sku <> '';

CREATE TABLE item_components (
  business_id uuid NOT NULL REFERENCES businesses,
  parent_id uuid NOT NULL REFERENCES items,
  item_id uuid NOT NULL REFERENCES items,
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  PRIMARY KEY (parent_id, item_id)
);

CREATE TABLE replaced_prices (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- An item's id, or a room's for its daily rate.
  item_id uuid NOT NULL,
  price bigint NOT NULL,
  replaced_at timestamptz NOT NULL
);
CREATE INDEX ON replaced_prices (item_id, replaced_at);
`;
