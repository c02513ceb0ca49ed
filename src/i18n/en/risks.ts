import type { risks as french } from '../fr/risks';

export const risks: typeof french = {};
