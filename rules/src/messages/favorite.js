export const favoriteMessages = {};

export const favoriteFieldLabels = {};
