/** Draws the committed images in assets/map/pins. Run it after a change of shape or colour. */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { PIN_SIZES } from '../src/map/pinShapes';
import { PALETTES, PIN_COLORS } from '../src/theme/tokens';
import { writeMapImage } from './writeMapImage';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../assets/map/pins', import.meta.url));
const BORDER_COLOR = PALETTES.light.surface;
const BORDER_WIDTH = 1.75;
const TAIL_HALF_WIDTH = 6;

const { pillWidth, widePillWidth, pillHeight, tailHeight, discDiameter, starDiameter } = PIN_SIZES;

interface Shape {
  width: number;
  height: number;
  path: string;
}

function buildPill(width: number): Shape {
  const radius = pillHeight / 2;
  const middle = width / 2;
  const arc = `A${radius} ${radius} 0 0 1`;
  const tail = `H${middle + TAIL_HALF_WIDTH} l${-TAIL_HALF_WIDTH} ${tailHeight} l${-TAIL_HALF_WIDTH} ${-tailHeight}`;
  return {
    width,
    height: pillHeight + tailHeight,
    path: `M${radius} 0 H${width - radius} ${arc} ${width - radius} ${pillHeight} ${tail} H${radius} ${arc} ${radius} 0 Z`,
  };
}

function buildDisc(diameter: number): Shape {
  const arc = `A${diameter / 2} ${diameter / 2} 0 0 1 ${diameter / 2}`;
  return {
    width: diameter,
    height: diameter,
    path: `M${diameter / 2} 0 ${arc} ${diameter} ${arc} 0 Z`,
  };
}

function drawStar(): string {
  const center = starDiameter / 2;
  const points = Array.from({ length: 10 }, (_value, index) => {
    const radius = starDiameter * (index % 2 === 0 ? 0.3 : 0.14);
    const angle = (index * Math.PI) / 5;
    return `${center + radius * Math.sin(angle)},${center - radius * Math.cos(angle)}`;
  });
  return `<polygon points="${points.join(' ')}" fill="${BORDER_COLOR}" stroke="${BORDER_COLOR}" stroke-linejoin="round"/>`;
}

function writePin(name: string, { width, height, path }: Shape, fill: string, content = ''): void {
  const margin = PIN_SIZES.shadowMargin;
  const imageWidth = width + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${imageWidth} ${height + 2 * margin}">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="1" stdDeviation="1.3" flood-color="#08141A" flood-opacity="0.3"/>
    </filter>
    <path d="${path}" fill="${fill}" stroke="${BORDER_COLOR}" stroke-width="${BORDER_WIDTH}" stroke-linejoin="round" filter="url(#shadow)"/>
    ${content}
  </svg>`;
  writeMapImage(join(OUTPUT_DIRECTORY, name), svg, imageWidth);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [color, { fill }] of Object.entries(PIN_COLORS)) {
  writePin(`pill-${color}`, buildPill(pillWidth), fill);
  writePin(`wide-pill-${color}`, buildPill(widePillWidth), fill);
  writePin(`disc-${color}`, buildDisc(discDiameter), fill);
}
writePin('favorite', buildDisc(starDiameter), PALETTES.light.accent, drawStar());
