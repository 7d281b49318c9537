// PLACEHOLDER { isOnFill }: shows the city and opens CityPicker.
export function CityButton() {
  return null;
}
