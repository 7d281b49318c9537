CREATE TABLE cars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  plate text NOT NULL,
  brand text,
  model text,
  year integer,
  mileage_km integer CHECK (mileage_km BETWEEN 0 AND 2000000),
  is_default boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT cars_unique_plate UNIQUE (owner_id, plate)
);
CREATE UNIQUE INDEX cars_single_default ON cars (owner_id) WHERE is_default;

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
