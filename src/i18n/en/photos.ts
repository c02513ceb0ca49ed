import type { photos as french } from '../fr/photos';

export const photos: typeof french = {};
