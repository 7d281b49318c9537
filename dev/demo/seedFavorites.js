import { expectSuccess } from '@milepost/test/support/apiClient';

async function updateProduct(merchant, product, changes) {
  const productPath = `/merchant/products/${product.id}`;
  const { stock } = await expectSuccess(merchant.api.get(productPath));
  await expectSuccess(merchant.api.patch(productPath, { ...changes, expectedStock: stock }));
}

/** Saves favorites, then lowers one price, runs down one stock and delists one product. */
export async function seedFavorites({ mainCustomer, merchants: [carWash, repairShop, tyreShop] }) {
  const [alignment, , wipers] = tyreShop.products;
  const [oilChange] = repairShop.products;
  for (const product of [wipers, oilChange, carWash.products[0], alignment]) {
    await expectSuccess(mainCustomer.api.put(`/favorites/product/${product.id}`));
  }
  await expectSuccess(mainCustomer.api.put(`/favorites/shop/${repairShop.shop.id}`));

  await updateProduct(tyreShop, alignment, { priceCents: alignment.priceCents - 2000 });
  await updateProduct(repairShop, oilChange, { stock: 2 });
  await expectSuccess(tyreShop.api.post(`/merchant/products/${wipers.id}/delist`));
}
