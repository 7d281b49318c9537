CREATE TABLE cars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  plate text NOT NULL,
  brand text,
  model text,
  year integer,
  is_default boolean NOT NULL,
  insurance_end_date date,
  registration_month text CHECK (registration_month ~ '^[0-9]{4}-[0-9]{2}$'),
  inspection_setup_date date,
  inspection_custom_date date,
  inspection_completed_due_date date,
  maintenance_interval_km integer CHECK (maintenance_interval_km > 0),
  maintenance_interval_months integer CHECK (maintenance_interval_months > 0),
  maintenance_setup_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK ((inspection_setup_date IS NULL) = (registration_month IS NULL)),
  CHECK (
    (maintenance_setup_at IS NULL)
    = (maintenance_interval_km IS NULL AND maintenance_interval_months IS NULL)
  ),
  CONSTRAINT cars_unique_plate UNIQUE (owner_id, plate)
);
CREATE UNIQUE INDEX cars_single_default ON cars (owner_id) WHERE is_default;

-- The owner's own readings. A car's current mileage is derived from these and from its history.
CREATE TABLE car_mileage_updates (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  -- NULL records that the owner cleared the mileage.
  mileage_km integer CHECK (mileage_km BETWEEN 0 AND 2000000),
  recorded_at timestamptz(3) NOT NULL
);
CREATE INDEX ON car_mileage_updates (car_id);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  contact_name text NOT NULL,
  contact_phone text NOT NULL,
  region_code text NOT NULL,
  detail text NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  is_default boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON addresses (owner_id);
CREATE UNIQUE INDEX addresses_single_default ON addresses (owner_id) WHERE is_default;
