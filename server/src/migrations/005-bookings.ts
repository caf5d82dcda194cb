export const bookingTables = `
CREATE TABLE rooms (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  name text NOT NULL,
  type text NOT NULL DEFAULT '',
  capacity integer NOT NULL CHECK (capacity > 0),
  daily_rate bigint NOT NULL CHECK (daily_rate >= 0),
  archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON rooms (business_id, branch_id);

CREATE TABLE doctor_slots (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  staff_id uuid NOT NULL REFERENCES staff,
  weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start text COLLATE "C" NOT NULL,
  "end" text COLLATE "C" NOT NULL,
  slot_min integer NOT NULL CHECK (slot_min > 0),
  CHECK (start < "end")
);
CREATE INDEX ON doctor_slots (staff_id);

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  branch_id uuid NOT NULL REFERENCES branches,
  type text NOT NULL CHECK (type IN ('groom', 'hotel', 'clinic')),
  pet_id uuid NOT NULL REFERENCES pets,
  service_id uuid REFERENCES items,
  staff_id uuid REFERENCES staff,
  room_id uuid REFERENCES rooms,
  former_rooms jsonb NOT NULL DEFAULT '[]',
  -- Wall-clock times in the branch, as yyyy-MM-ddTHH:mm.
  start text COLLATE "C" NOT NULL,
  "end" text COLLATE "C" NOT NULL,
  status text NOT NULL DEFAULT 'booked'
    CHECK (status IN ('booked', 'checked_in', 'in_service', 'done', 'cancelled', 'no_show')),
  note text NOT NULL DEFAULT '',
  has_conflict boolean NOT NULL DEFAULT false,
  offline_created boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (start < "end")
);
CREATE INDEX ON bookings (branch_id, "end");
CREATE INDEX ON bookings (pet_id, start);
CREATE INDEX ON bookings (business_id, start) WHERE status IN ('booked', 'checked_in', 'in_service');
CREATE INDEX ON bookings (staff_id, "end") WHERE status IN ('booked', 'checked_in', 'in_service');
CREATE INDEX ON bookings (room_id) WHERE status IN ('booked', 'checked_in', 'in_service');
CREATE INDEX ON bookings (business_id) WHERE has_conflict;
`;
