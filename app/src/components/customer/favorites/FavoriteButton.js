// PLACEHOLDER { targetType, targetId, variant }: the heart; `variant` is IconButton's.
export function FavoriteButton() {
  return null;
}
