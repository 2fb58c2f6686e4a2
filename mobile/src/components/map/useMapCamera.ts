import {
  findCheapestOffer,
  listNearbyOffers,
  SECOND_MS,
  type BoundingBox,
  type Coordinates,
  type Offer,
} from '@centilitre/domain';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  centerCamera,
  fitCamera,
  FRANCE_FRAME,
  getClearBounds,
  getRadiusBounds,
  revealPin,
  type Viewport,
} from '../../map/viewport';
import type { MapCamera, MapHandle } from '../../services/map';
import { useCenter, useChosenCenter } from '../../store/centerStore';
import { usePreference } from '../../store/preferencesStore';

const MOVE_DURATION_MS = SECOND_MS / 2;
/** A card that gains or loses a line of text must not move the map. */
const VIEWPORT_TOLERANCE = 24;
/** The circle may be cropped, since its cheapest station is kept in view. */
const RADIUS_ZOOM_SNAP = 0.5;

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
export function useMapCamera(viewport: Viewport, offers: Offer[]): MapCameraControl {
  const center = useCenter();
  const chosenCenter = useChosenCenter();
  const radiusKm = usePreference('radiusKm');
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef<MapHandle>(null);
  /** The viewport that the centre was framed for; null while the camera is not following. */
  const framedViewportRef = useRef<Viewport | null>(viewport);

  const cheapestStation = useMemo(
    () => center && findCheapestOffer(listNearbyOffers(offers, center, radiusKm))?.station,
    [offers, center, radiusKm],
  );

  function getFramingCamera(): MapCamera {
    if (!center) return fitCamera(FRANCE_FRAME, viewport);
    const camera = fitCamera(getRadiusBounds(center, radiusKm), viewport, RADIUS_ZOOM_SNAP);
    return cheapestStation ? revealPin(camera, cheapestStation, viewport) : camera;
  }

  // The card's height depends on what is in view, so the insets count only when the camera settles.
  const [view, setView] = useState(() => ({ camera: getFramingCamera(), viewport }));
  const { width, height } = viewport;
  const bounds = useMemo(
    () => getClearBounds(view.camera, { ...view.viewport, width, height }),
    [view, width, height],
  );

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
  }, [center?.lat, center?.lon, radiusKm, cheapestStation?.id]);
  useEffect(() => {
    const framedViewport = framedViewportRef.current;
    if (framedViewport && !isSimilarViewport(framedViewport, viewport)) frameCenter();
  }, [viewport]);

  return {
    camera: view.camera,
    bounds,
    mapRef,
    followCenter,
    stopFollowing,
    handleCameraSettle(camera, isUserGesture) {
      if (isUserGesture) stopFollowing();
      setView({ camera, viewport });
    },
    moveTo(point, zoom) {
      stopFollowing();
      mapRef.current?.moveCamera(centerCamera(point, zoom, viewport), durationMs);
    },
  };
}
