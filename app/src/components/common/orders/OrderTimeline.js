// PLACEHOLDER { order }: a Card with the steps and their times, and the reason. Both editions use it.
export function OrderTimeline() {
  return null;
}
