// PLACEHOLDER { label, pin: { lat, lng } or null, onChange(pin or null), center, isOptional, error }: sets a pin on the map, from the current position or from pasted coordinates.
export function PinField() {
  return null;
}
