// PLACEHOLDER { label, addressId, onChange(addressId), error }: a PickerCard with a sheet to choose an address or add one (the new address is chosen).
export function AddressPickerCard() {
  return null;
}
