// PLACEHOLDER { carId, onChange(carId or null), isOptional, error }: a PickerCard with a sheet to choose a car or add one (the new car is chosen).
export function CarPickerCard() {
  return null;
}
