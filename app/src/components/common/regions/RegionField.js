// PLACEHOLDER { control, name, label, level: 'city' or 'district' }: picks a city code or a district code from the bundled list.
export function RegionField() {
  return null;
}
