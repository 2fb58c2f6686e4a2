import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '../src/theme/tokens';
import { LOGO_PATH, LOGO_SIZE } from '../src/theme/logo';

const WHITE = PALETTES.light.onAccent;

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#0B91A5"/><stop offset="1" stop-color="#045866"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

interface IconSpec {
  size: number;
  /** The logo's share of the image's width. */
  scale: number;
  color: string;
  background?: string;
}

const ICON_SPECS: Record<string, IconSpec> = {
  icon: { size: 1024, scale: 0.72, color: WHITE, background: GRADIENT_BACKGROUND },
  // A launcher may crop everything outside the central 61%.
  'adaptive-foreground': { size: 1024, scale: 0.5, color: WHITE },
  notification: { size: 96, scale: 1, color: WHITE },
  'splash-light': { size: 1024, scale: 0.7, color: PALETTES.light.accent },
  'splash-dark': { size: 1024, scale: 0.7, color: PALETTES.dark.accent },
};

function renderIcon({ size, scale, color, background = '' }: IconSpec): Buffer {
  const offset = (size * (1 - scale)) / 2;
  const transform = `translate(${offset} ${offset}) scale(${(size * scale) / LOGO_SIZE})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${background}<path d="${LOGO_PATH}" fill="${color}" transform="${transform}"/></svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

for (const [name, spec] of Object.entries(ICON_SPECS)) {
  writeFileSync(path.join(__dirname, `../assets/icons/${name}.png`), renderIcon(spec));
}
