export const clinicTables = `
CREATE TABLE visits (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  pet_id uuid NOT NULL REFERENCES pets,
  doctor_id uuid REFERENCES staff,
  booking_id uuid UNIQUE REFERENCES bookings,
  service_id uuid REFERENCES items,
  anamnesis text NOT NULL DEFAULT '',
  vitals jsonb NOT NULL,
  exam jsonb NOT NULL DEFAULT '[]',
  diagnosis text NOT NULL DEFAULT '',
  treatment text NOT NULL DEFAULT '',
  mode text NOT NULL DEFAULT 'outpatient' CHECK (mode IN ('outpatient', 'inpatient')),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'finished', 'admitted', 'discharged')),
  room_id uuid REFERENCES rooms,
  room_assignments jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL,
  started_at timestamptz,
  finished_at timestamptz,
  admitted_at timestamptz,
  discharged_at timestamptz
);
CREATE INDEX ON visits (pet_id, created_at, id);
CREATE INDEX ON visits (business_id, branch_id) WHERE status IN ('open', 'admitted');

CREATE TABLE visit_notes (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  pet_id uuid NOT NULL REFERENCES pets,
  visit_id uuid REFERENCES visits,
  kind text NOT NULL CHECK (kind IN ('note', 'progress', 'correction')),
  field text,
  date date NOT NULL,
  text text NOT NULL,
  author_id uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON visit_notes (pet_id, created_at, id) WHERE visit_id IS NULL;
CREATE INDEX ON visit_notes (visit_id) WHERE visit_id IS NOT NULL;

CREATE TABLE prescriptions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  pet_id uuid NOT NULL REFERENCES pets,
  visit_id uuid NOT NULL REFERENCES visits,
  item_type text NOT NULL CHECK (item_type IN ('drug', 'compound')),
  item_id uuid NOT NULL REFERENCES items,
  name text NOT NULL,
  unit text NOT NULL,
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  dosage text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON prescriptions (visit_id);

CREATE TABLE medical_attachments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  pet_id uuid NOT NULL REFERENCES pets,
  visit_id uuid REFERENCES visits,
  photo_url text NOT NULL,
  caption text NOT NULL DEFAULT '',
  author_id uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON medical_attachments (pet_id, created_at, id) WHERE visit_id IS NULL;
CREATE INDEX ON medical_attachments (visit_id) WHERE visit_id IS NOT NULL;
`;
