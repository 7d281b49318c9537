// PLACEHOLDER { children }: renders children once a city is known; otherwise detects it, or opens CityPicker and shows a 'Choose your city' state.
export function CityGate() {
  return null;
}
