import type { map as french } from '../fr/map';

export const map: typeof french = {};
