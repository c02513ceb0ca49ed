import type { parcel as french } from '../fr/parcel';

export const parcel: typeof french = {};
