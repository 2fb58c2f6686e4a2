export const MONOGRAM_TEXT_COLOR = '#FFFFFF';

export const MONOGRAM_COLORS = {
  blue: '#1F5FB0',
  navy: '#27479B',
  teal: '#0E7A96',
  green: '#1E7A45',
  red: '#B3242E',
  orange: '#C4402A',
  maroon: '#8E2A3A',
  ochre: '#8F6400',
  purple: '#64469B',
  slate: '#4A5A68',
};

interface BrandStyle {
  letter: string;
  color: string;
}

/** The networks that drivers recognise by colour. */
const KNOWN_BRANDS: (BrandStyle & { pattern: RegExp })[] = [
  { pattern: /leclerc/i, letter: 'L', color: MONOGRAM_COLORS.blue },
  { pattern: /(^|\s)U(\s|$)/, letter: 'U', color: MONOGRAM_COLORS.teal },
  { pattern: /^intermarch/i, letter: 'I', color: MONOGRAM_COLORS.red },
  { pattern: /^carrefour/i, letter: 'C', color: MONOGRAM_COLORS.navy },
  { pattern: /^total/i, letter: 'T', color: MONOGRAM_COLORS.orange },
  { pattern: /^auchan/i, letter: 'A', color: MONOGRAM_COLORS.red },
  { pattern: /^avia/i, letter: 'A', color: MONOGRAM_COLORS.maroon },
  { pattern: /^esso/i, letter: 'E', color: MONOGRAM_COLORS.navy },
  { pattern: /^shell/i, letter: 'S', color: MONOGRAM_COLORS.ochre },
  { pattern: /^eni/i, letter: 'E', color: MONOGRAM_COLORS.ochre },
  { pattern: /^bp$/i, letter: 'B', color: MONOGRAM_COLORS.green },
];

/** Another brand gets its initial, on a colour that depends only on its name. */
export function getBrandStyle(brand: string): BrandStyle {
  const knownBrand = KNOWN_BRANDS.find(({ pattern }) => pattern.test(brand));
  if (knownBrand) return knownBrand;

  const colors = Object.values(MONOGRAM_COLORS);
  const characters = Array.from(brand);
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return {
    letter: characters[0]?.toUpperCase() ?? '',
    color: colors[checksum % colors.length] ?? MONOGRAM_COLORS.slate,
  };
}
