export const renewals = {};
