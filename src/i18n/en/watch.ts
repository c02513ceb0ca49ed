import type { watch as french } from '../fr/watch';

export const watch: typeof french = {};
