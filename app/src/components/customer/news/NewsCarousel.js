// PLACEHOLDER {}: for Home.
export function NewsCarousel() {
  return null;
}
