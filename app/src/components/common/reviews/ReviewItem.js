// PLACEHOLDER { review }: stars, masked phone, date and comment, without a Card around it.
export function ReviewItem() {
  return null;
}
