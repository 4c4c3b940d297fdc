import { createContext } from 'react';

export const MAX_FONT_SCALE = 2;
/** The limit where text can neither scroll nor wrap: in headers, footers, tiles and segments. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** The largest multiple of its size to which the system's text size setting scales a Text. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
