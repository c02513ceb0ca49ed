import type { requests as french } from '../fr/requests';

export const requests: typeof french = {};
