export const syncTables = `
CREATE TABLE devices (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  staff_id uuid NOT NULL REFERENCES staff,
  name text NOT NULL,
  prefix text NOT NULL,
  created_at timestamptz NOT NULL,
  last_synced_at timestamptz,
  UNIQUE (business_id, prefix)
);

CREATE TABLE changes (
  business_id uuid NOT NULL REFERENCES businesses,
  record_type text NOT NULL,
  record_id text NOT NULL,
  version bigint NOT NULL,
  branch_id uuid,
  retain_until date,
  PRIMARY KEY (business_id, record_type, record_id)
);
CREATE UNIQUE INDEX ON changes (business_id, version);

CREATE TABLE applied_operations (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL,
  type text NOT NULL,
  applied_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id)
);

CREATE TABLE rejected_mutations (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  staff_id uuid NOT NULL REFERENCES staff,
  device_id uuid NOT NULL REFERENCES devices,
  type text NOT NULL,
  payload json NOT NULL,
  error json NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'recorded', 'dismissed')),
  created_at timestamptz NOT NULL,
  rejected_at timestamptz NOT NULL
);
CREATE INDEX ON rejected_mutations (business_id, status);
`;
