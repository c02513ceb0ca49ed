import type { search as french } from '../fr/search';

export const search: typeof french = {};
