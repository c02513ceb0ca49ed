// Imports no native module, so that every entry point can load it.
export { AdaptersProvider, useAdapters } from './AdaptersProvider';
export type { Adapters } from './types';
