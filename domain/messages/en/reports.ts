export const reportRefusals = {};

export const reportWords = {};
