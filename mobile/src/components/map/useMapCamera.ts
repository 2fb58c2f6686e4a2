import { SECOND_MS, type BoundingBox, type Coordinates } from '@centilitre/domain';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  centerCamera,
  fitCamera,
  FRANCE_FRAME,
  getClearBounds,
  getRadiusBounds,
  type Viewport,
} from '../../map/viewport';
import type { MapCamera, MapHandle } from '../../services/map';
import { useCenter, useChosenCenter } from '../../store/centerStore';
import { usePreference } from '../../store/preferencesStore';

const MOVE_DURATION_MS = SECOND_MS / 2;
/** A card that gains or loses a line of text must not move the map. */
const VIEWPORT_TOLERANCE = 24;

interface MapCameraControl {
  mapRef: RefObject<MapHandle | null>;
  camera: MapCamera;
  /** The area that no overlay covered when the camera last settled. */
  bounds: BoundingBox;
  handleCameraSettle: (camera: MapCamera, isUserGesture: boolean) => void;
  /** Frames the centre's radius, or France without a centre, and keeps it framed. */
  followCenter: () => void;
  stopFollowing: () => void;
  moveTo: (point: Coordinates, zoom: number) => void;
}

function isSimilarViewport(first: Viewport, second: Viewport): boolean {
  return (['width', 'height', 'topInset', 'bottomInset'] as const).every(
    (key) => Math.abs(first[key] - second[key]) <= VIEWPORT_TOLERANCE,
  );
}

/** The camera follows the centre until the user moves the map, and again when a centre is chosen. */
export function useMapCamera(viewport: Viewport): MapCameraControl {
  const center = useCenter();
  const chosenCenter = useChosenCenter();
  const radiusKm = usePreference('radiusKm');
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapHandle>(null);
  /** The viewport that the centre was framed for; null while the camera is not following. */
  const framedViewportRef = useRef<Viewport | null>(viewport);

  const getFramingCamera = (): MapCamera =>
    fitCamera(center ? getRadiusBounds(center, radiusKm) : FRANCE_FRAME, viewport);
  const buildView = (camera: MapCamera): Pick<MapCameraControl, 'camera' | 'bounds'> => ({
    camera,
    bounds: getClearBounds(camera, viewport),
  });
  const [view, setView] = useState(() => buildView(getFramingCamera()));

  function followCenter(): void {
    framedViewportRef.current = viewport;
    mapRef.current?.moveCamera(getFramingCamera(), durationMs);
  }

  function stopFollowing(): void {
    framedViewportRef.current = null;
  }

  const frameCenter = useEffectEvent(followCenter);
  useEffect(() => frameCenter(), [chosenCenter]);
  useEffect(() => {
    if (framedViewportRef.current) frameCenter();
  }, [center?.lat, center?.lon, radiusKm]);
  useEffect(() => {
    const framedViewport = framedViewportRef.current;
    if (framedViewport && !isSimilarViewport(framedViewport, viewport)) frameCenter();
  }, [viewport]);

  return {
    ...view,
    mapRef,
    followCenter,
    stopFollowing,
    handleCameraSettle(camera, isUserGesture) {
      if (isUserGesture) stopFollowing();
      setView(buildView(camera));
    },
    moveTo(point, zoom) {
      stopFollowing();
      mapRef.current?.moveCamera(centerCamera(point, zoom, viewport), durationMs);
    },
  };
}
