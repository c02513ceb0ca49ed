import type { account as french } from '../fr/account';

export const account: typeof french = {};
