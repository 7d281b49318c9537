const CAR_SHOPS_KIND = 'shop';

/**
 * Returns the `offers` that the category `kind` lists, or all of them without a `kind`. A coupon is
 * listed under Car shops and in each category where its shop has a product.
 */
export function filterOffersByKind(offers, kind) {
  if (!kind) return offers;

  const shopIdsWithKind = new Set(
    offers.filter((offer) => offer.kind === kind).map((offer) => offer.shopId),
  );
  return offers.filter((offer) =>
    offer.offerType === 'coupon'
      ? kind === CAR_SHOPS_KIND || shopIdsWithKind.has(offer.shopId)
      : offer.kind === kind,
  );
}
