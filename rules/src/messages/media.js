export const mediaMessages = {};

export const mediaFieldLabels = {};
