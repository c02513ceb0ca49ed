export const zoning = {};
