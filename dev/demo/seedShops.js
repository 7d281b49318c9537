import { addDaysToDate } from '@milepost/rules/chinaTime';
import { expectSuccess } from '@milepost/test/support/apiClient';
import { publishCoupon, publishProduct, submitShop } from '@milepost/test/support/factories';
import { COUPONS, PRODUCTS } from './catalog.js';
import { drawLicence, drawStorefront } from './pictures/motifs.js';
import { uploadPicture } from './pictures/uploadPicture.js';

const PRODUCT_PALETTE_NAMES = ['slate', 'sky', 'green', 'indigo', 'orange'];

export async function submitDemoShop(merchant, { profile, paletteName }) {
  const serialNumber = merchant.phone.slice(-2);
  const areaCode = profile.cityCode === '440100' ? '020' : '0755';
  return submitShop(merchant, {
    ...profile,
    phone: `${areaCode}555501${serialNumber}`,
    licenceNo: `91${profile.cityCode}MA5DEM0${serialNumber}X`,
    licencePhotoKey: await uploadPicture(merchant, [drawLicence, 'slate'], { purpose: 'licence' }),
    photoKeys: [await uploadPicture(merchant, [drawStorefront, paletteName])],
  });
}

/** Registers, approves and stocks `demoShop`. Returns `merchant` with `shop`, `products`, `coupons`. */
export async function seedShop({ merchant, administrator, today }, demoShop) {
  const shop = await submitDemoShop(merchant, demoShop);
  await expectSuccess(
    administrator.api.post(`/admin/shops/${shop.id}/approve`, { version: shop.version }),
  );

  const products = [];
  const paletteNames = [...new Set([demoShop.paletteName, ...PRODUCT_PALETTE_NAMES])];
  for (const [index, productName] of demoShop.productNames.entries()) {
    const { drawMotif, priceCents, ...product } = PRODUCTS[productName];
    const imageKey = await uploadPicture(merchant, [drawMotif, paletteNames[index]]);
    products.push(
      await publishProduct(merchant, {
        ...product,
        priceCents: Math.round((priceCents * demoShop.pricePercent) / 1000) * 10,
        stock: 80,
        imageKeys: [imageKey, ...shop.photoKeys],
      }),
    );
  }

  const validity = { validFrom: addDaysToDate(today, -31), validTo: addDaysToDate(today, 60) };
  const coupons = [];
  for (const couponName of demoShop.couponNames) {
    coupons.push(await publishCoupon(merchant, { ...COUPONS[couponName], ...validity }));
  }
  return { ...merchant, shop, products, coupons };
}
