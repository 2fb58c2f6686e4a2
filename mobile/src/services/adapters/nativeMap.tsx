import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as MapView,
  OfflineManager,
  type CameraRef,
  type GeoJSONSourceRef,
  type PressEventWithFeatures,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';

import type { MapCamera, MapRendererProps, MapService, MapSource } from '../map';

/** Allows for rounding when the camera rests at `minZoom`. */
const ZOOM_TOLERANCE = 0.1;

interface NativeSourceProps extends Pick<MapRendererProps, 'onFeaturePress'> {
  source: MapSource;
}

function NativeSource({ source, onFeaturePress }: NativeSourceProps): ReactElement {
  const { id, data, options, hitSlop, layers } = source;
  const sourceRef = useRef<GeoJSONSourceRef>(null);

  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    // The event would bubble to the map as a background press.
    event.stopPropagation();
    const nativeSource = sourceRef.current;
    if (!nativeSource) return;
    const { lngLat, features } = event.nativeEvent;
    onFeaturePress?.({
      point: { lon: lngLat[0], lat: lngLat[1] },
      features,
      getClusterExpansionZoom: nativeSource.getClusterExpansionZoom,
      getClusterLeaves: (clusterId, limit) => nativeSource.getClusterLeaves(clusterId, limit, 0),
    });
  }

  const pressProps = hitSlop !== undefined && {
    onPress: handlePress,
    hitbox: { top: hitSlop, right: hitSlop, bottom: hitSlop, left: hitSlop },
  };
  return (
    <GeoJSONSource ref={sourceRef} id={id} testID={id} data={data} {...options} {...pressProps}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

function NativeMapRenderer({
  ref,
  mapStyle,
  images,
  sources,
  initialCamera,
  minZoom,
  maxZoom,
  isVisible,
  onCameraSettle,
  onFeaturePress,
  onBackgroundPress,
}: MapRendererProps): ReactElement {
  // The library would stringify an object at every render.
  const styleText = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const cameraRef = useRef<CameraRef>(null);
  const pendingMoveRef = useRef<{ camera: MapCamera; durationMs: number } | null>(null);
  const [hasSize, setHasSize] = useState(false);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  // iOS aborts when the camera moves on a map of size 0.
  const isReady = isVisible && hasSize && isStyleLoaded;

  const flushPendingMove = useCallback(() => {
    const move = pendingMoveRef.current;
    if (!isReady || !move) return;
    pendingMoveRef.current = null;
    const { lon, lat, zoom } = move.camera;
    // A repeated flyTo fails on iOS.
    cameraRef.current?.easeTo({ center: [lon, lat], zoom, duration: move.durationMs });
  }, [isReady]);

  useEffect(flushPendingMove, [flushPendingMove]);
  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      pendingMoveRef.current = { camera, durationMs };
      flushPendingMove();
    },
  }));

  function handleRegionChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    const { center, zoom, userInteraction } = nativeEvent;
    // A new map first reports the whole globe.
    if (!isReady || zoom < minZoom - ZOOM_TOLERANCE) return;
    onCameraSettle({ lon: center[0], lat: center[1], zoom }, userInteraction);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
    >
      <MapView
        testID="map"
        mapStyle={styleText}
        // A surface view would cover the sheets.
        androidView="texture"
        logo={false}
        attribution={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
        onRegionDidChange={handleRegionChange}
        onPress={onBackgroundPress}
      >
        <Camera
          ref={cameraRef}
          initialViewState={{
            center: [initialCamera.lon, initialCamera.lat],
            zoom: initialCamera.zoom,
          }}
          minZoom={minZoom}
          maxZoom={maxZoom}
        />
        <Images images={images} />
        {sources.map((source) => (
          <NativeSource key={source.id} source={source} onFeaturePress={onFeaturePress} />
        ))}
      </MapView>
    </View>
  );
}

export const nativeMap: MapService = {
  Renderer: NativeMapRenderer,
  // plugins/withMapGlyphs.js puts the files there.
  glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
  clearCache: () => OfflineManager.clearAmbientCache(),
};
