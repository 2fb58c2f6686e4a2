/** Writes the static files that the preview's map loads: maplibre-gl's worker and the glyphs. */
import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { writeGlyphFiles } from '@centilitre/mobile/scripts/glyphFile';

const PUBLIC_DIRECTORY = new URL('public/', import.meta.url);
const WORKER_NAME = 'maplibre-gl-worker.mjs';

cpSync(
  new URL(import.meta.resolve(`maplibre-gl/dist/${WORKER_NAME}`)),
  new URL(WORKER_NAME, PUBLIC_DIRECTORY),
);
// Install scripts run in no fixed order, so the app's own glyph files may not exist yet.
writeGlyphFiles(fileURLToPath(new URL('glyphs', PUBLIC_DIRECTORY)));
