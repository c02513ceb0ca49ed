import type { billing as french } from '../fr/billing';

export const billing: typeof french = {};
