import {
  COUPON_TYPES,
  FULFILMENTS,
  ORDER_STATUSES,
  PARCEL_TYPES,
  PRODUCT_KINDS,
} from '@milepost/rules/enums';
import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

const itemSnapshot = z.object({
  title: z.string(),
  kind: z.enum(PRODUCT_KINDS),
  fulfilment: z.enum(FULFILMENTS),
  priceCents: z.int(),
  imageKey: z.string().nullable(),
});

const shopSnapshot = z.object({
  name: z.string(),
  address: z.string(),
  hours: z.string(),
  phone: z.string(),
});

const couponSnapshot = z.object({
  title: z.string(),
  type: z.enum(COUPON_TYPES),
  value: z.int(),
  minSpendCents: z.int(),
});

const carSnapshot = z.object({
  plate: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
});

const addressSnapshot = z.object({
  contactName: z.string(),
  contactPhone: z.string(),
  regionCode: z.string(),
  detail: z.string(),
});

const mailingDetails = z.object({
  sender: addressSnapshot.nullable().describe('Null once the customer’s account is deleted'),
  recipient: addressSnapshot.nullable().describe('Null once the customer’s account is deleted'),
  parcelType: z.enum(PARCEL_TYPES),
  weightKg: z.number(),
  pickupAt: timestampSchema,
  estimatedFeeCents: z.int().describe('The final fee is the order’s totalCents'),
});

const orderResponse = z.object({
  id: z.string(),
  number: z.string(),
  userId: z.string(),
  shopId: z.string(),
  productId: z.string().nullable(),
  userCouponId: z.string().nullable(),
  carId: z.string().nullable(),
  addressId: z.string().nullable(),
  item: itemSnapshot.nullable().describe('Null for a mailing order'),
  shop: shopSnapshot,
  coupon: couponSnapshot.nullable(),
  car: carSnapshot.nullable(),
  address: addressSnapshot.nullable(),
  mailing: mailingDetails.nullable(),
  note: z.string().nullable(),
  qty: z.int(),
  subtotalCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
  status: z.enum(ORDER_STATUSES),
  reason: z.string().nullable(),
  mileageKm: z.int().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  acceptedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  cancelledAt: timestampSchema.nullable().describe('When it was cancelled or rejected'),
});

export const customerOrderResponse = orderResponse.extend({
  redeemCode: z.string(),
  review: z.object({ stars: z.int(), comment: z.string().nullable() }).nullable(),
});

export const merchantOrderResponse = orderResponse.extend({ customerPhone: z.string().nullable() });

const openOrderCounts = z.object({ Pending: z.int(), Accepted: z.int() });

export const customerSummaryResponse = z.object({
  counts: openOrderCounts,
  openOrders: z.array(customerOrderResponse).describe('The newest 200 open orders'),
  shopUpdates: z
    .array(orderResponse.pick({ id: true, updatedAt: true }))
    .describe('The 50 latest orders whose last change was the shop’s'),
});

export const merchantSummaryResponse = z.object({
  counts: openOrderCounts,
  newestPending: orderResponse.pick({ id: true, createdAt: true }).nullable(),
});
