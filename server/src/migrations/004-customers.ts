export const customerTables = `
CREATE TABLE customers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  phone text NOT NULL DEFAULT '',
  email text,
  notes text NOT NULL DEFAULT '',
  no_marketing boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON customers (business_id);

CREATE TABLE pets (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  customer_id uuid NOT NULL REFERENCES customers,
  name text NOT NULL,
  species text NOT NULL DEFAULT '',
  breed text NOT NULL DEFAULT '',
  sex text NOT NULL DEFAULT 'unknown' CHECK (sex IN ('male', 'female', 'unknown')),
  birth_date date,
  photo_url text,
  weight_kg numeric(8, 3) CHECK (weight_kg > 0),
  alerts text NOT NULL DEFAULT '',
  deceased boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON pets (business_id);
CREATE INDEX ON pets (customer_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  content_type text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);
`;
