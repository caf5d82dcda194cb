export const accountTables = `
CREATE TABLE database_epoch (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  epoch uuid NOT NULL
);
INSERT INTO database_epoch (epoch) VALUES (gen_random_uuid());

CREATE TABLE users (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  device_name text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE failed_attempts (
  -- Identifies the action, the account and the client's IP address.
  key_hash text NOT NULL,
  attempted_at timestamptz NOT NULL
);
CREATE INDEX ON failed_attempts (key_hash);
CREATE INDEX ON failed_attempts (attempted_at);

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL,
  currency_exponent smallint NOT NULL,
  tax_rate numeric(6, 3) NOT NULL CHECK (tax_rate BETWEEN 0 AND 100),
  prices_include_tax boolean NOT NULL,
  rounding_increment bigint NOT NULL DEFAULT 1 CHECK (rounding_increment > 0),
  phone text NOT NULL DEFAULT '',
  tax_id text NOT NULL DEFAULT '',
  receipt_text text NOT NULL DEFAULT '',
  version bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE TABLE replaced_tax_settings (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  tax_rate numeric(6, 3) NOT NULL,
  prices_include_tax boolean NOT NULL,
  rounding_increment bigint NOT NULL,
  replaced_at timestamptz NOT NULL
);
CREATE INDEX ON replaced_tax_settings (business_id, replaced_at);

CREATE TABLE branches (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  name text NOT NULL,
  code text NOT NULL,
  time_zone text NOT NULL,
  address text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true,
  UNIQUE (business_id, code)
);

CREATE TABLE staff (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'cashier', 'doctor', 'groomer', 'inventory')),
  branch_ids uuid[] NOT NULL DEFAULT '{}',
  permission_overrides jsonb NOT NULL DEFAULT '{}',
  practising boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON staff (business_id);

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'cashier', 'doctor', 'groomer', 'inventory')),
  branch_ids uuid[] NOT NULL,
  code_hash text NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'revoked')),
  is_sent boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON invites (business_id, email) WHERE status = 'pending';

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  actor_id uuid NOT NULL REFERENCES staff,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  subject_name text NOT NULL,
  changes jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (business_id, created_at, id);
`;
