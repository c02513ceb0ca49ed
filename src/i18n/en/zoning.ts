import type { zoning as french } from '../fr/zoning';

export const zoning: typeof french = {};
