export const catalogMessages = {};

export const catalogFieldLabels = {};
