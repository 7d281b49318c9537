export function getCityPickerHeading(page) {
  return page.getByRole('heading', { name: 'Choose your city' });
}

/** Chooses the city named `cityName` in the open city picker. */
export async function chooseCity(page, cityName) {
  await page.getByRole('searchbox', { name: 'City name, pinyin or initials' }).fill(cityName);
  await page.getByRole('radio', { name: cityName }).first().click();
}
