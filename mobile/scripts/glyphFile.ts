/** Encodes a font as MapLibre's glyph file: one signed distance field (SDF) per character. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import opentype, { type Font, type Glyph, type PathCommand } from 'opentype.js';
import { PbfWriter } from 'pbf';

import { MAP_FONTS, MAX_GLYPH_CODE_POINT } from '../src/map/glyphs';

const FONT_FILES = {
  [MAP_FONTS.town]: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  [MAP_FONTS.pin]: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};
const RANGE_NAME = `0-${MAX_GLYPH_CODE_POINT}`;

// The glyph format fixes these four values.
const FONT_SIZE = 24;
const BUFFER = 3;
const SDF_RADIUS = 8;
const SDF_CUTOFF = 0.25;

/** The line's top above the baseline. This value centres Inter's digits on the text anchor. */
const ASCENT = 26;
const STEPS_PER_COMMAND = 8;
const EDGE_PROBE_DISTANCE = 0.02;

interface Point {
  x: number;
  y: number;
}
type Segment = [Point, Point];

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

/** De Casteljau's algorithm, for a line or a curve of any degree. */
function evaluateCurve(points: Point[], ratio: number): Point {
  if (points.length === 1) return points[0]!;
  const reduced = points.slice(1).map((to, index) => interpolatePoint(points[index]!, to, ratio));
  return evaluateCurve(reduced, ratio);
}

/** TrueType outlines hold lines and quadratic curves only. */
function flattenPath(commands: PathCommand[]): Segment[] {
  const segments: Segment[] = [];
  let contourStart: Point = { x: 0, y: 0 };
  let current = contourStart;
  for (const command of commands) {
    if (command.type === 'M') {
      contourStart = current = command;
      continue;
    }
    const end = command.type === 'Z' ? contourStart : command;
    const controlPoints = command.type === 'Q' ? [{ x: command.x1, y: command.y1 }] : [];
    const curve = [current, ...controlPoints, end];
    for (let step = 1; step <= STEPS_PER_COMMAND; step++) {
      const next = evaluateCurve(curve, step / STEPS_PER_COMMAND);
      if (next.x !== current.x || next.y !== current.y) segments.push([current, next]);
      current = next;
    }
  }
  return segments;
}

/** The non-zero winding rule. */
function isInside({ x, y }: Point, segments: Segment[]): boolean {
  let windingNumber = 0;
  for (const [from, to] of segments) {
    if (from.y <= y === to.y <= y) continue;
    const crossingX = from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x);
    if (crossingX > x) windingNumber += Math.sign(to.y - from.y);
  }
  return windingNumber !== 0;
}

/** Inter's contours overlap; a segment with ink on both sides would show as a seam. */
function isOuterEdge([from, to]: Segment, segments: Segment[]): boolean {
  const { x, y } = interpolatePoint(from, to, 0.5);
  const scale = EDGE_PROBE_DISTANCE / Math.hypot(to.x - from.x, to.y - from.y);
  const [normalX, normalY] = [(from.y - to.y) * scale, (to.x - from.x) * scale];
  return (
    isInside({ x: x + normalX, y: y + normalY }, segments) !==
    isInside({ x: x - normalX, y: y - normalY }, segments)
  );
}

function computeSquaredDistance({ x, y }: Point, [from, to]: Segment): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const projection = ((x - from.x) * deltaX + (y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const nearest = interpolatePoint(from, to, Math.max(0, Math.min(1, projection)));
  return (x - nearest.x) ** 2 + (y - nearest.y) ** 2;
}

function computeFieldValue(point: Point, segments: Segment[], edges: Segment[]): number {
  let squaredDistance = Infinity;
  for (const edge of edges) {
    squaredDistance = Math.min(squaredDistance, computeSquaredDistance(point, edge));
  }
  const signedDistance = Math.sqrt(squaredDistance) * (isInside(point, segments) ? -1 : 1);
  return 255 * (1 - SDF_CUTOFF - signedDistance / SDF_RADIUS);
}

function writeGlyph([codePoint, glyph, font]: [number, Glyph, Font], writer: PbfWriter): void {
  const path = glyph.getPath(0, 0, FONT_SIZE);
  const { x1, y1, x2, y2 } = path.getBoundingBox();
  const [left, top] = [Math.floor(x1), Math.floor(y1)];
  const [width, height] = [Math.ceil(x2) - left, Math.ceil(y2) - top];
  const segments = flattenPath(path.commands);

  writer.writeVarintField(1, codePoint);
  if (segments.length > 0) {
    const edges = segments.filter((segment) => isOuterEdge(segment, segments));
    const rowLength = width + 2 * BUFFER;
    const bitmap = new Uint8ClampedArray(rowLength * (height + 2 * BUFFER)).map((_value, index) => {
      const x = left - BUFFER + (index % rowLength) + 0.5;
      const y = top - BUFFER + Math.floor(index / rowLength) + 0.5;
      return computeFieldValue({ x, y }, segments, edges);
    });
    writer.writeBytesField(2, new Uint8Array(bitmap));
  }
  writer.writeVarintField(3, width);
  writer.writeVarintField(4, height);
  writer.writeSVarintField(5, left);
  writer.writeSVarintField(6, -top - ASCENT);
  writer.writeVarintField(7, Math.round(((glyph.advanceWidth ?? 0) * FONT_SIZE) / font.unitsPerEm));
}

function writeFontStack([name, font]: [string, Font], writer: PbfWriter): void {
  writer.writeStringField(1, name);
  writer.writeStringField(2, RANGE_NAME);
  for (let codePoint = 0; codePoint <= MAX_GLYPH_CODE_POINT; codePoint++) {
    const glyph = font.charToGlyph(String.fromCodePoint(codePoint));
    if (glyph.index !== 0) writer.writeMessage(3, writeGlyph, [codePoint, glyph, font]);
  }
}

/** Writes `<outputDirectory>/<font>/0-255.pbf` for each of the map's fonts. */
export function writeGlyphFiles(outputDirectory: string): void {
  for (const [name, fontFile] of Object.entries(FONT_FILES)) {
    const fontBytes = readFileSync(createRequire(import.meta.url).resolve(fontFile));
    const writer = new PbfWriter();
    writer.writeMessage(1, writeFontStack, [
      name,
      opentype.parse(new Uint8Array(fontBytes).buffer),
    ]);
    mkdirSync(join(outputDirectory, name), { recursive: true });
    writeFileSync(join(outputDirectory, name, `${RANGE_NAME}.pbf`), writer.finish());
  }
}
