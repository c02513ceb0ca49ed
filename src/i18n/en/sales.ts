import type { sales as french } from '../fr/sales';

export const sales: typeof french = {};
