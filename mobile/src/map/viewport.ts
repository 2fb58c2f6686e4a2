/** Web Mercator arithmetic, so that both renderers frame the map identically. */
import { KM_PER_LATITUDE_DEGREE, type BoundingBox, type Coordinates } from '@centilitre/domain';

import type { MapCamera } from '../services/map';

export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 16;

/** Tighter than the country: its northern and southern tips may lie beside the controls. */
export const FRANCE_FRAME: BoundingBox = [-4.9, 41.9, 9.6, 50.7];

/** The world's width at zoom 0, in points. */
const WORLD_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;
const SIDE_MARGIN = 12;
/** The room that the featured pin takes beside and above its station. */
const PIN_HALF_WIDTH = 60;
const PIN_HEIGHT = 52;
/** Overlays can cover nearly all of a small screen at a large text size. */
const MIN_CLEAR_HEIGHT = 140;

/** The map's size, and the heights that overlays cover at its top and bottom, in points. */
export interface Viewport {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

interface WorldPoint {
  x: number;
  y: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function projectPoint({ lat, lon }: Coordinates, zoom: number): WorldPoint {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (lon / 360) * worldSize, y: (-mercatorY / (2 * Math.PI)) * worldSize };
}

function unprojectPoint({ x, y }: WorldPoint, zoom: number): Coordinates {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const mercatorY = (-y / worldSize) * 2 * Math.PI;
  return { lon: (x / worldSize) * 360, lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE };
}

function getClearHeight({ height, topInset, bottomInset }: Viewport): number {
  return Math.max(MIN_CLEAR_HEIGHT, height - topInset - bottomInset);
}

/** How far the middle of the clear area lies below the middle of the map. */
function getClearOffset({ topInset, bottomInset }: Viewport): number {
  return (topInset - bottomInset) / 2;
}

/** Returns the area that no overlay covers. */
export function getClearBounds(camera: MapCamera, viewport: Viewport): BoundingBox {
  const { x, y } = projectPoint(camera, camera.zoom);
  const middleY = y + getClearOffset(viewport);
  const halfWidth = viewport.width / 2;
  const halfHeight = getClearHeight(viewport) / 2;
  const southWest = unprojectPoint({ x: x - halfWidth, y: middleY + halfHeight }, camera.zoom);
  const northEast = unprojectPoint({ x: x + halfWidth, y: middleY - halfHeight }, camera.zoom);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Returns the camera that puts `point` in the middle of the clear area. */
export function centerCamera(point: Coordinates, zoom: number, viewport: Viewport): MapCamera {
  const { x, y } = projectPoint(point, zoom);
  return { ...unprojectPoint({ x, y: y - getClearOffset(viewport) }, zoom), zoom };
}

/**
 * Returns the camera that shows `bounds` in the clear area. Clusters split at whole zoom levels, so
 * it crops `bounds` when the next level is at most `zoomSnap` away.
 */
export function fitCamera(
  [west, south, east, north]: BoundingBox,
  viewport: Viewport,
  zoomSnap = 0.2,
): MapCamera {
  const topLeft = projectPoint({ lon: west, lat: north }, 0);
  const bottomRight = projectPoint({ lon: east, lat: south }, 0);
  const scale = Math.min(
    (viewport.width - 2 * SIDE_MARGIN) / (bottomRight.x - topLeft.x),
    getClearHeight(viewport) / (bottomRight.y - topLeft.y),
  );
  const middle = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  const exactZoom = Math.log2(scale);
  const snappedZoom = Math.max(exactZoom, Math.floor(exactZoom + zoomSnap));
  const zoom = clampValue(snappedZoom, MIN_ZOOM, MAX_ZOOM);
  return centerCamera(unprojectPoint(middle, 0), zoom, viewport);
}

/** Pans `camera` just enough for the pin of `point` to stand in the clear area. */
export function revealPin(camera: MapCamera, point: Coordinates, viewport: Viewport): MapCamera {
  const { x, y } = projectPoint(camera, camera.zoom);
  const pin = projectPoint(point, camera.zoom);
  const maxOffsetX = viewport.width / 2 - PIN_HALF_WIDTH;
  const halfHeight = getClearHeight(viewport) / 2;
  const centeredY = pin.y - getClearOffset(viewport);
  const middle = {
    x: clampValue(x, pin.x - maxOffsetX, pin.x + maxOffsetX),
    y: clampValue(y, centeredY - halfHeight, centeredY + halfHeight - PIN_HEIGHT),
  };
  return { ...unprojectPoint(middle, camera.zoom), zoom: camera.zoom };
}

export function getBoundsCenter([west, south, east, north]: BoundingBox): Coordinates {
  return { lon: (west + east) / 2, lat: (south + north) / 2 };
}

/** Returns the box around a circle. */
export function getRadiusBounds({ lat, lon }: Coordinates, radiusKm: number): BoundingBox {
  const latRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lonRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}
