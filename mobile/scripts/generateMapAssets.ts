/** Derives the map's outline, glyph files and Mapbox logo from npm packages, at install time. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { writeGlyphFiles } from './glyphFile';
import { buildOutlineGeoJson } from './outline';
import { writeMapImage } from './writeMapImage';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../assets/map/generated', import.meta.url));
const MAPBOX_LOGO_PATTERN = /mapbox-logo-true\{[^}]*?url\("data:image\/svg\+xml;[^,]*,([^"]+)"/;
const MAPBOX_LOGO_WIDTH = 85;

function readMapboxLogo(): string {
  const stylesheetPath = createRequire(import.meta.url).resolve('mapbox.js/dist/mapbox.css');
  const encodedSvg = MAPBOX_LOGO_PATTERN.exec(readFileSync(stylesheetPath, 'utf8'))?.[1];
  if (encodedSvg === undefined) throw new Error(`no logo found in ${stylesheetPath}`);
  return decodeURIComponent(encodedSvg);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Hermes stores a string more compactly than the equivalent nested arrays.
const outlineModule = `export const OUTLINE_GEOJSON: string = '${buildOutlineGeoJson()}';\n`;
writeFileSync(join(OUTPUT_DIRECTORY, 'outline.ts'), outlineModule);
writeGlyphFiles(join(OUTPUT_DIRECTORY, 'glyphs'));
writeMapImage(join(OUTPUT_DIRECTORY, 'mapbox-logo'), readMapboxLogo(), MAPBOX_LOGO_WIDTH);
