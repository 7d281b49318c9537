CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shop_id uuid NOT NULL REFERENCES shops,
  kind text NOT NULL CHECK (kind IN ('mailing', 'insurance', 'vehicle', 'video', 'telecom', 'shop')),
  fulfilment text NOT NULL DEFAULT 'at_shop' CHECK (fulfilment IN ('at_shop', 'delivered')),
  title text NOT NULL,
  description text,
  price_cents integer NOT NULL CHECK (price_cents BETWEEN 0 AND 100000000),
  stock integer NOT NULL CHECK (stock >= 0),
  image_keys uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(image_keys) <= 6),
  status text NOT NULL DEFAULT 'Draft' CHECK (status IN ('Draft', 'Published', 'Delisted')),
  published_at timestamptz(3) CHECK ((published_at IS NULL) = (status = 'Draft')),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  idempotency_key text,
  UNIQUE (shop_id, idempotency_key)
) WITH (fillfactor = 80);
CREATE INDEX ON products (shop_id, created_at, id);
CREATE INDEX ON products (shop_id, status, created_at, id);
CREATE INDEX ON products (shop_id) WHERE kind = 'mailing';

CREATE TABLE coupons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shop_id uuid NOT NULL REFERENCES shops,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('amount', 'percent')),
  value integer NOT NULL CHECK (value > 0 AND (type = 'amount' OR value <= 100)),
  min_spend_cents integer NOT NULL CHECK (min_spend_cents >= 0),
  total_qty integer NOT NULL CHECK (total_qty > 0),
  claimed_qty integer NOT NULL DEFAULT 0 CHECK (claimed_qty BETWEEN 0 AND total_qty),
  per_user_limit integer NOT NULL CHECK (per_user_limit > 0),
  valid_from date NOT NULL,
  valid_to date NOT NULL CHECK (valid_to >= valid_from),
  status text NOT NULL DEFAULT 'Draft' CHECK (status IN ('Draft', 'Published', 'Delisted')),
  published_at timestamptz(3) CHECK ((published_at IS NULL) = (status = 'Draft')),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  idempotency_key text,
  UNIQUE (shop_id, idempotency_key)
);
CREATE INDEX ON coupons (shop_id, created_at, id);
CREATE INDEX ON coupons (shop_id, status, created_at, id);

CREATE FUNCTION handle_offer_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'Published' IN (OLD.status, NEW.status) THEN
    -- Locking before the read means that a concurrent approval or move of the shop is not missed.
    PERFORM lock_city_lists();
    PERFORM invalidate_city_lists(listed_city_codes)
    FROM shops
    WHERE id IN (OLD.shop_id, NEW.shop_id) AND status = 'Approved';
  END IF;
  RETURN NULL;
END;
$$;

CREATE CONSTRAINT TRIGGER product_inserted_or_deleted AFTER INSERT OR DELETE ON products
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION handle_offer_change();

-- An order fires this only when it sells the product out.
CREATE CONSTRAINT TRIGGER product_updated AFTER UPDATE ON products
  INITIALLY DEFERRED FOR EACH ROW
  WHEN (
    (OLD.status, OLD.kind, OLD.title, OLD.price_cents, OLD.image_keys[1], OLD.stock = 0)
    IS DISTINCT FROM
    (NEW.status, NEW.kind, NEW.title, NEW.price_cents, NEW.image_keys[1], NEW.stock = 0)
  )
  EXECUTE FUNCTION handle_offer_change();

CREATE CONSTRAINT TRIGGER coupon_inserted_or_deleted AFTER INSERT OR DELETE ON coupons
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION handle_offer_change();

-- A claim fires this only when it takes the last coupon.
CREATE CONSTRAINT TRIGGER coupon_updated AFTER UPDATE ON coupons
  INITIALLY DEFERRED FOR EACH ROW
  WHEN (
    (OLD.status, OLD.title, OLD.type, OLD.value, OLD.min_spend_cents, OLD.valid_from, OLD.valid_to,
      OLD.claimed_qty = OLD.total_qty)
    IS DISTINCT FROM
    (NEW.status, NEW.title, NEW.type, NEW.value, NEW.min_spend_cents, NEW.valid_from, NEW.valid_to,
      NEW.claimed_qty = NEW.total_qty)
  )
  EXECUTE FUNCTION handle_offer_change();
