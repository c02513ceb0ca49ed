import type { wizard as french } from '../fr/wizard';

export const wizard: typeof french = {};
