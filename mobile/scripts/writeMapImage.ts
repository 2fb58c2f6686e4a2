import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

/** Writes `<basePath>.png` and its @2x and @3x variants, `width` points wide. */
export function writeMapImage(basePath: string, svg: string, width: number): void {
  for (const scale of [1, 2, 3]) {
    const image = new Resvg(svg, {
      fitTo: { mode: 'width', value: width * scale },
      font: { loadSystemFonts: false },
    }).render();
    writeFileSync(`${basePath}${scale === 1 ? '' : `@${scale}x`}.png`, image.asPng());
  }
}
