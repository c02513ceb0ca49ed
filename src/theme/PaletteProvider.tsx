import { createContext, useContext, type ReactNode } from 'react';

import { palettes, type Palette } from './colors';

const PaletteContext = createContext(palettes.light);

type Props = { name: keyof typeof palettes; children: ReactNode };

/** Tells the components inside which surface they are drawn on. The default is `light`. */
export function PaletteProvider({ name, children }: Props) {
  return <PaletteContext value={palettes[name]}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
