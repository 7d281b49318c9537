-- Work done outside Milepost, entered by the owner.
CREATE TABLE car_owner_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  title text NOT NULL,
  shop_name text,
  date date NOT NULL,
  cost_cents integer CHECK (cost_cents BETWEEN 0 AND 100000000),
  is_service boolean NOT NULL DEFAULT false,
  mileage_km integer CHECK (mileage_km BETWEEN 0 AND 2000000),
  mileage_recorded_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON car_owner_entries (car_id);

-- The owner's edits to the entry of a completed order. The order itself stays unchanged.
CREATE TABLE car_order_annotations (
  order_id uuid PRIMARY KEY REFERENCES orders,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  is_service boolean NOT NULL DEFAULT false,
  mileage_km integer CHECK (mileage_km BETWEEN 0 AND 2000000),
  -- When set, mileage_km replaces the order's mileage, even with NULL.
  mileage_recorded_at timestamptz(3)
);
CREATE INDEX ON car_order_annotations (car_id);

CREATE VIEW car_history AS
SELECT
  orders.id,
  orders.car_id,
  'order' AS source,
  orders.id AS order_id,
  orders.item ->> 'title' AS title,
  orders.item ->> 'kind' AS kind,
  orders.item ->> 'imageKey' AS image_key,
  orders.shop ->> 'name' AS shop_name,
  (orders.completed_at AT TIME ZONE 'Asia/Shanghai')::date AS date,
  orders.completed_at AS occurred_at,
  orders.total_cents AS cost_cents,
  coalesce(annotations.is_service, false) AS is_service,
  CASE
    WHEN annotations.mileage_recorded_at IS NULL THEN orders.mileage_km
    ELSE annotations.mileage_km
  END AS mileage_km,
  coalesce(annotations.mileage_recorded_at, orders.completed_at) AS mileage_recorded_at
FROM orders
LEFT JOIN car_order_annotations AS annotations ON annotations.order_id = orders.id
WHERE orders.status = 'Completed' AND orders.car_id IS NOT NULL
UNION ALL
SELECT
  id,
  car_id,
  'owner' AS source,
  NULL AS order_id,
  title,
  NULL AS kind,
  NULL AS image_key,
  shop_name,
  date,
  -- The time of day at which an entry was created orders the entries of one date.
  (date + (created_at AT TIME ZONE 'Asia/Shanghai')::time) AT TIME ZONE 'Asia/Shanghai' AS occurred_at,
  cost_cents,
  is_service,
  mileage_km,
  mileage_recorded_at
FROM car_owner_entries;
