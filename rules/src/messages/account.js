export const accountMessages = {};

export const accountFieldLabels = {};
