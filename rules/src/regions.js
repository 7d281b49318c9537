import regionData from './data/regions.json' with { type: 'json' };

/** `{ code, zh, en, cities }` for each province. */
export const PROVINCES = regionData;

/** `{ code, zh, en, py, lat, lng, districts, province }` for each city. */
export const CITIES = PROVINCES.flatMap((province) =>
  province.cities.map((city) => ({ ...city, province })),
);

const citiesByCode = new Map(CITIES.map((city) => [city.code, city]));
const districtsByCode = new Map(
  CITIES.flatMap((city) =>
    city.districts.map((district) => [district.code, { ...district, city }]),
  ),
);

export function findCity(cityCode) {
  return citiesByCode.get(cityCode);
}

/** Returns `{ code, zh, en, city }`, or undefined for an unknown `districtCode`. */
export function findDistrict(districtCode) {
  return districtsByCode.get(districtCode);
}

/** Returns the name of `province` without its administrative suffix: "广西" for "广西壮族自治区". */
export function getShortProvinceName(province, language) {
  return province[language].replace(/(省|市|(壮族|回族|维吾尔)?自治区)$/, '');
}

/** Formats a district as "广东省深圳市南山区" or "Nanshan, Shenzhen, Guangdong". */
export function formatRegion(districtCode, language) {
  const district = findDistrict(districtCode);
  const levels = [district.city.province, district.city, district];
  // A municipality is both province and city; some cities are their own only district.
  const distinctLevels = levels.filter((level, index) => level.zh !== levels[index - 1]?.zh);
  const names = distinctLevels.map((level) => level[language]);
  return language === 'zh' ? names.join('') : names.reverse().join(', ');
}
