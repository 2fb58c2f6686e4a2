import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapRendererProps, MapService, MapSource } from '@centilitre/mobile/src/services/map';
import {
  Map as BrowserMap,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { addImages, replaceBasemap, syncSources } from './browserMapStyle';

// generatePublicFiles.js puts the worker and the glyphs at these paths.
setWorkerUrl('/maplibre-gl-worker.mjs');

/** Mirrors the phone, where only the topmost source that is hit reports a press. */
function dispatchPress(map: BrowserMap, event: MapMouseEvent, props: MapRendererProps): void {
  const { x, y } = event.point;
  for (const { id, hitSlop, layers } of props.sources.toReversed()) {
    const source = map.getSource<GeoJSONSource>(id);
    if (hitSlop === undefined || !source) continue;
    const features = map.queryRenderedFeatures(
      [
        [x - hitSlop, y - hitSlop],
        [x + hitSlop, y + hitSlop],
      ],
      { layers: layers.map((layer) => layer.id) },
    );
    if (features.length === 0) continue;
    props.onFeaturePress?.({
      point: { lon: event.lngLat.lng, lat: event.lngLat.lat },
      features,
      getClusterExpansionZoom: (clusterId) => source.getClusterExpansionZoom(clusterId),
      getClusterLeaves: (clusterId, limit) => source.getClusterLeaves(clusterId, limit, 0),
    });
    return;
  }
  props.onBackgroundPress?.();
}

function BrowserMapRenderer(props: MapRendererProps): ReactElement {
  const { ref, mapStyle, sources, isVisible } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<BrowserMap>(null);
  const appliedRef = useRef({ mapStyle, sources: [] as MapSource[] });
  const [loadedMap, setLoadedMap] = useState<BrowserMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const { mapStyle, images, initialCamera, minZoom, maxZoom } = getProps();
    const map = new BrowserMap({
      container: containerRef.current!,
      style: mapStyle as StyleSpecification,
      center: initialCamera,
      zoom: initialCamera.zoom,
      minZoom,
      maxZoom,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.once('style.load', () => void addImages(map, images).then(() => setLoadedMap(map)));
    map.on('click', (event) => dispatchPress(map, event, getProps()));
    map.on('moveend', ({ originalEvent }) => {
      const { lng, lat } = map.getCenter();
      const { isVisible, onCameraSettle } = getProps();
      const camera = { lon: lng, lat, zoom: map.getZoom() };
      if (isVisible) onCameraSettle(camera, originalEvent !== undefined);
    });
    mapRef.current = map;
    appliedRef.current = { mapStyle, sources: [] };
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (!loadedMap || loadedMap !== mapRef.current) return;
    const applied = appliedRef.current;
    if (mapStyle !== applied.mapStyle) replaceBasemap(loadedMap, mapStyle, applied.sources);
    syncSources(loadedMap, sources, applied.sources);
    appliedRef.current = { mapStyle, sources };
  }, [loadedMap, mapStyle, sources]);

  // End-to-end tests read what is drawn through this global.
  useEffect(() => {
    if (isVisible) Object.assign(globalThis, { previewMap: loadedMap });
  }, [isVisible, loadedMap]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, duration) =>
      mapRef.current?.easeTo({ center: camera, zoom: camera.zoom, duration }),
  }));

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}

export const browserMap: MapService = {
  Renderer: BrowserMapRenderer,
  glyphsUrl: `${location.origin}/glyphs/{fontstack}/{range}.pbf`,
  // Tiles are in the browser's HTTP cache, which a page cannot clear.
  clearCache: () => Promise.resolve(),
};
