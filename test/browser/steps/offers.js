import { getButton, getByTestId } from '../support/locators.js';

export function getOfferRows(page) {
  return getByTestId(page, 'offer-row');
}

export function getOfferRow(page, title) {
  return getOfferRows(page).filter({ hasText: title });
}

/** Returns the rendered rows' titles from top to bottom. */
export function listOfferTitles(page) {
  return getOfferRows(page).evaluateAll((rows) =>
    rows.map((row) => row.querySelector('[dir="auto"]:not([aria-hidden])').textContent),
  );
}

/** Opens an offer's page from Home, through the tile named `categoryName`. */
export async function openOffer(page, title, categoryName = 'Car shops') {
  await getButton(page, categoryName).click();
  await getOfferRow(page, title).click();
}
