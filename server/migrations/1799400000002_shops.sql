CREATE TABLE media (
  key uuid PRIMARY KEY,
  -- The ID of a user or of an administrator.
  owner_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('photo', 'licence')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON media (owner_id);

CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('repair', 'car_wash', 'tyres', 'insurance_agent', 'other')),
  city_code text NOT NULL,
  -- city_code, plus each city whose border is near enough for its list to include this shop.
  listed_city_codes text[] NOT NULL CHECK (city_code = ANY (listed_city_codes)),
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  hours text NOT NULL,
  phone text NOT NULL,
  licence_no text CHECK (licence_no ~ '^[0-9A-HJ-NPQRTUWXY]{18}$'),
  licence_photo_key uuid REFERENCES media,
  photo_keys uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_keys) <= 6),
  status text NOT NULL DEFAULT 'Submitted' CHECK (status IN ('Submitted', 'Approved', 'Rejected')),
  reject_reason text,
  version integer NOT NULL DEFAULT 1,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_avg double precision NOT NULL
    GENERATED ALWAYS AS (rating_sum::double precision / greatest(rating_count, 1)) STORED,
  submitted_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Set when the owner deletes the account, which also clears the licence and the phone.
  deleted_at timestamptz(3),
  CHECK ((deleted_at IS NULL) = (licence_no IS NOT NULL AND licence_photo_key IS NOT NULL)),
  CHECK (deleted_at IS NULL OR status = 'Rejected')
);
CREATE INDEX ON shops USING gin (listed_city_codes) WHERE status = 'Approved';
CREATE INDEX ON shops (status, submitted_at, id);
CREATE INDEX ON shops (licence_no);

CREATE TABLE shop_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shop_id uuid NOT NULL REFERENCES shops,
  shop_version integer NOT NULL,
  administrator_id uuid NOT NULL REFERENCES administrators,
  status text NOT NULL CHECK (status IN ('Approved', 'Rejected')),
  reason text CHECK ((reason IS NOT NULL) = (status = 'Rejected')),
  decided_at timestamptz(3) NOT NULL
);
CREATE INDEX ON shop_decisions (shop_id, decided_at);
