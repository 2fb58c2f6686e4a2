/** The bundled fonts. Each has one glyph file, for the code points 0 to 255. */
export const MAP_FONTS = { town: 'InterSemiBold', pin: 'InterBold' };

export const MAX_GLYPH_CODE_POINT = 255;

const REPLACEMENTS: Record<string, string> = { œ: 'oe', Œ: 'Oe', Ÿ: 'Y', '’': "'" };

/** On a phone, one character outside the bundled range blanks every label of its tile. */
export function restrictToGlyphRange(text: string): string {
  return text.replace(/[\u0100-\uffff]/g, (character) => REPLACEMENTS[character] ?? '');
}
