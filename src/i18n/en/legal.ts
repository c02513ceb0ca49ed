import type { legal as french } from '../fr/legal';

export const legal: typeof french = {};
