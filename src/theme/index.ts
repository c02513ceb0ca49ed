export * from './colors';
export * from './libraryThemes';
export * from './metrics';
export * from './PaletteProvider';
export * from './typography';
