export function requiresCar(product) {
  return product.kind === 'vehicle';
}

export function acceptsCar(product) {
  return requiresCar(product) || product.kind === 'insurance';
}

export function requiresAddress(product) {
  return product.fulfilment === 'delivered';
}
