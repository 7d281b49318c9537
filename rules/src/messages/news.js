export const newsMessages = {};

export const newsFieldLabels = {};
