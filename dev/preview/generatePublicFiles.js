/** Writes the static files that the preview's map loads: maplibre-gl's worker and the glyphs. */
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { writeGlyphFiles } from '@centilitre/mobile/scripts/glyphFile';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));
const WORKER_NAME = 'maplibre-gl-worker.mjs';

const workerPath = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${WORKER_NAME}`);
cpSync(workerPath, join(PUBLIC_DIRECTORY, WORKER_NAME));
// Install scripts run in no fixed order, so the app's own glyph files may not exist yet.
writeGlyphFiles(join(PUBLIC_DIRECTORY, 'glyphs'));
