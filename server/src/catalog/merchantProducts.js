import { requireShopId } from '../http/accessControl.js';
import { ApiError } from '../http/ApiError.js';
import { assertMediaOwned } from '../media/mediaOwnership.js';
import { buildPublicationChanges, createDraft, updateItem } from './catalogItems.js';

const table = 'products';

async function assertImagesOwned(db, actor, keys) {
  if (!keys) return;
  await assertMediaOwned(db, { ownerId: actor.userId, keys, purpose: 'photo', field: 'imageKeys' });
}

export function createProduct({ db, clock }, actor, fields) {
  const shopId = requireShopId(actor);
  return db.transaction().execute(async (transaction) => {
    await assertImagesOwned(transaction, actor, fields.imageKeys);
    return createDraft({ db: transaction, clock }, { table, shopId }, fields);
  });
}

/** Sets `stock` only while it equals `expectedStock`, so an open form cannot undo a sale. */
export function updateProduct(context, actor, id, { expectedStock, ...changes }) {
  const shopId = requireShopId(actor);
  return updateItem(context, { table, shopId, id }, async ({ stock }, transaction) => {
    await assertImagesOwned(transaction, actor, changes.imageKeys);
    if (changes.stock !== undefined && stock !== expectedStock) {
      throw new ApiError('PRODUCT_STOCK_CHANGED', {
        field: 'stock',
        params: { stock },
        details: { stock },
      });
    }
    return changes;
  });
}

export function publishProduct(context, actor, id) {
  return updateItem(context, { table, shopId: requireShopId(actor), id }, (product) =>
    buildPublicationChanges(product, context.clock.now()),
  );
}
