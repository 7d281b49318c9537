import { sql } from 'kysely';
import { revokeUserSessions } from './sessions.js';

export async function eraseCustomerRecords(transaction, userId) {
  await transaction
    .updateTable('orders')
    .set({
      customerPhone: null,
      car: null,
      address: null,
      mailing: sql`mailing || '{"sender": null, "recipient": null}'`,
      note: null,
      reason: null,
      mileageKm: null,
      idempotencyKey: null,
      requestHash: null,
    })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .updateTable('reviews')
    .set({ comment: null })
    .where('userId', '=', userId)
    .execute();
  await transaction.deleteFrom('cars').where('ownerId', '=', userId).execute();
  await transaction.deleteFrom('addresses').where('ownerId', '=', userId).execute();
  await transaction.deleteFrom('favorites').where('userId', '=', userId).execute();
}

/** Takes the shop of `ownerId`, if any, off the network. Past orders keep its name and address. */
export async function eraseShop(transaction, ownerId, deletedAt) {
  const shop = await transaction
    .updateTable('shops')
    .set({
      status: 'Rejected',
      rejectReason: null,
      phone: '',
      licenceNo: null,
      licencePhotoKey: null,
      photoKeys: [],
      deletedAt,
    })
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirst();
  if (!shop) return;

  await transaction
    .updateTable('orders')
    .set({ shop: sql`shop || '{"phone": ""}'` })
    .where('shopId', '=', shop.id)
    .execute();
}

export async function eraseUser(transaction, { userId, phone }, deletedAt) {
  await revokeUserSessions(transaction, userId);
  await transaction.deleteFrom('smsCodes').where('phone', '=', phone).execute();
  await transaction
    .updateTable('users')
    .set({ phone: null, passwordHash: null, roles: [], deletedAt })
    .where('id', '=', userId)
    .execute();
}
