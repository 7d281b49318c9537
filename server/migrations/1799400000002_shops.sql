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
  -- The name at the latest approval, which customers still see while the shop is hidden.
  approved_name text,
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
CREATE INDEX ON shops (submitted_at, id);
CREATE INDEX ON shops (city_code) WHERE status = 'Approved';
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

-- Servers cache each city's lists under this version. Triggers replace it, so that every writer
-- invalidates the cache of every server.
CREATE TABLE city_list_versions (
  city_code text PRIMARY KEY,
  -- The ID of the last transaction that changed the lists, so a bulk change writes the row once.
  version xid8 NOT NULL
);

-- Serializes the commits that change a list. The triggers that call it are deferred, so it is the
-- last lock that a transaction takes and cannot deadlock, whichever cities are involved.
CREATE FUNCTION lock_city_lists() RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock('city_list_versions'::regclass::bigint);
$$;

CREATE FUNCTION invalidate_city_lists(city_codes text[]) RETURNS void LANGUAGE sql AS $$
  INSERT INTO city_list_versions (city_code, version)
  SELECT DISTINCT unnest(city_codes), pg_current_xact_id()
  ON CONFLICT (city_code) DO UPDATE SET version = excluded.version
  WHERE city_list_versions.version <> excluded.version;
$$;

CREATE FUNCTION handle_shop_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'Approved' IN (OLD.status, NEW.status) THEN
    PERFORM lock_city_lists();
    PERFORM invalidate_city_lists(OLD.listed_city_codes || NEW.listed_city_codes);
  END IF;
  RETURN NULL;
END;
$$;

CREATE CONSTRAINT TRIGGER shop_inserted_or_deleted AFTER INSERT OR DELETE ON shops
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION handle_shop_change();

-- The rating columns are omitted: a review reaches the lists when the cached copy expires.
CREATE CONSTRAINT TRIGGER shop_updated
  AFTER UPDATE OF
    status, name, category, city_code, listed_city_codes, address, lat, lng, hours, phone, photo_keys
  ON shops
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION handle_shop_change();
