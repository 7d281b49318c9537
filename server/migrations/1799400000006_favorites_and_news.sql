CREATE TABLE favorites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('product', 'coupon', 'shop')),
  target_id uuid NOT NULL,
  saved_price_cents integer,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, target_type, target_id)
);
CREATE INDEX ON favorites (user_id, created_at, id);

CREATE TABLE news (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  body text NOT NULL,
  cover_key uuid REFERENCES media,
  link jsonb,
  published_at timestamptz(3) NOT NULL,
  withdrawn_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON news (published_at, id);
