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
  updated_at timestamptz(3) NOT NULL
) WITH (fillfactor = 80);
CREATE INDEX ON products (shop_id, status, created_at, id);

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
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON coupons (shop_id, status, created_at, id);
