CREATE TABLE user_coupons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  coupon_id uuid NOT NULL REFERENCES coupons,
  user_id uuid NOT NULL REFERENCES users,
  -- Expired is derived from coupons.valid_to, which a merchant may extend.
  state text NOT NULL DEFAULT 'Unused' CHECK (state IN ('Unused', 'Used')),
  idempotency_key text,
  claimed_at timestamptz(3) NOT NULL,
  CONSTRAINT user_coupons_unique_idempotency_key UNIQUE (user_id, idempotency_key)
);
CREATE INDEX ON user_coupons (coupon_id, user_id);

CREATE SEQUENCE order_numbers MAXVALUE 99999999 CYCLE;

-- The jsonb columns are snapshots taken when the order is placed.
CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  shop_id uuid NOT NULL REFERENCES shops,
  product_id uuid REFERENCES products,
  user_coupon_id uuid REFERENCES user_coupons,
  car_id uuid REFERENCES cars ON DELETE SET NULL,
  address_id uuid REFERENCES addresses ON DELETE SET NULL,
  item jsonb,
  shop jsonb NOT NULL,
  coupon jsonb,
  car jsonb,
  address jsonb,
  mailing jsonb,
  customer_phone text,
  note text,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 5),
  subtotal_cents integer NOT NULL,
  discount_cents integer NOT NULL CHECK (discount_cents BETWEEN 0 AND subtotal_cents),
  total_cents integer NOT NULL CHECK (total_cents = subtotal_cents - discount_cents),
  status text NOT NULL DEFAULT 'Pending'
    CHECK (status IN ('Pending', 'Accepted', 'Completed', 'Cancelled', 'Rejected')),
  redeem_code text NOT NULL CHECK (redeem_code ~ '^[0-9]{6}$'),
  reason text,
  mileage_km integer CHECK (mileage_km BETWEEN 0 AND 2000000),
  idempotency_key text,
  request_hash text,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  completed_at timestamptz(3) CHECK ((completed_at IS NOT NULL) = (status = 'Completed')),
  cancelled_at timestamptz(3) CHECK ((cancelled_at IS NOT NULL) = (status IN ('Cancelled', 'Rejected'))),
  CHECK (num_nonnulls(product_id, mailing) = 1),
  CONSTRAINT orders_unique_idempotency_key UNIQUE (user_id, idempotency_key)
);
CREATE INDEX ON orders (user_id, created_at, id);
CREATE INDEX ON orders (user_id, created_at, id) WHERE status IN ('Pending', 'Accepted');
-- The orders whose last change was the shop's.
CREATE INDEX ON orders (user_id, updated_at, id) WHERE status <> 'Cancelled' AND updated_at > created_at;
CREATE INDEX ON orders (shop_id, created_at, id);
CREATE INDEX ON orders (shop_id, redeem_code);
CREATE INDEX ON orders (shop_id, status, created_at, id);
CREATE INDEX ON orders (shop_id, completed_at) WHERE status = 'Completed';
-- Deleting a product, a car or an address looks for the orders that reference it.
CREATE INDEX ON orders (product_id);
CREATE INDEX ON orders (car_id) WHERE car_id IS NOT NULL;
CREATE INDEX ON orders (address_id) WHERE address_id IS NOT NULL;
CREATE UNIQUE INDEX orders_unique_open_code ON orders (shop_id, redeem_code)
  WHERE status IN ('Pending', 'Accepted');
CREATE UNIQUE INDEX orders_unique_coupon_use ON orders (user_coupon_id)
  WHERE user_coupon_id IS NOT NULL AND status IN ('Pending', 'Accepted', 'Completed');

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  shop_id uuid NOT NULL REFERENCES shops,
  user_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reviews (shop_id, created_at, id);
CREATE INDEX ON reviews (shop_id, stars, created_at, id);
CREATE INDEX ON reviews (user_id);
