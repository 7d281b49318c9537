import assert from 'node:assert/strict';
import { sql } from 'kysely';

const HOLDS_RESERVATION = sql`orders.status in ('Pending', 'Accepted', 'Completed')`;

/** Invariant → a query for the rows that violate it. The arithmetic is independent of rules/. */
const VIOLATION_QUERIES = {
  'claimedQty equals the claim count and is at most totalQty': sql`
    select id from coupons
    where claimed_qty > total_qty
      or claimed_qty <> (select count(*) from user_coupons where coupon_id = coupons.id)`,
  'no customer exceeds perUserLimit': sql`
    select coupon_id, user_id from user_coupons join coupons on coupons.id = coupon_id
    group by coupon_id, user_id, per_user_limit having count(*) > per_user_limit`,
  'a Used claim belongs to one order and an Unused claim to none': sql`
    select id from user_coupons
    where (state = 'Used')::int <> (
      select count(*) from orders where user_coupon_id = user_coupons.id and ${HOLDS_RESERVATION}
    )`,
  'a coupon is used by its claimant, at its shop, from its minimum spend': sql`
    select orders.id from orders
    join user_coupons on user_coupons.id = user_coupon_id
    join coupons on coupons.id = coupon_id
    where orders.user_id <> user_coupons.user_id or orders.shop_id <> coupons.shop_id
      or subtotal_cents < min_spend_cents`,
  'a subtotal is price × qty': sql`
    select id from orders where subtotal_cents <> (item ->> 'priceCents')::int * qty`,
  'a total is the subtotal minus the discount, and at least 0': sql`
    select orders.id from orders
    left join user_coupons on user_coupons.id = user_coupon_id
    left join coupons on coupons.id = coupon_id
    where total_cents <> greatest(0, subtotal_cents - case type
      when 'amount' then value
      when 'percent' then subtotal_cents::bigint * value / 100
      else 0
    end)`,
};

/**
 * Asserts that stock, coupons and totals balance. `initialProducts` holds `{ id, stock }` from
 * before the first order, for products whose stock the merchant has not edited since.
 */
export async function assertOrderBalances(db, initialProducts) {
  for (const { id, stock } of initialProducts) {
    const { rows } = await sql`
      select stock + (
        select coalesce(sum(qty), 0) from orders where product_id = ${id} and ${HOLDS_RESERVATION}
      ) as unit_count
      from products where id = ${id}`.execute(db);
    assert.equal(rows[0].unitCount, stock, `Stock plus reserved units of product ${id} changed`);
  }
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await query.execute(db);
    assert.deepEqual({ invariant, violations: rows }, { invariant, violations: [] });
  }
}
