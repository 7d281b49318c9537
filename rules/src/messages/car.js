export const carMessages = {};

export const carFieldLabels = {};
