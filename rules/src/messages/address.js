export const addressMessages = {};

export const addressFieldLabels = {};
