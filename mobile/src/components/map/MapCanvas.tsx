import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildBasemapStyle } from '../../map/basemap';
import { MAX_ZOOM, MIN_ZOOM } from '../../map/viewport';
import type { MapRendererProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { PIN_IMAGES } from './pinImages';
import { useTileCacheExpiry } from './useTileCacheExpiry';

type SharedProps = 'mapStyle' | 'images' | 'minZoom' | 'maxZoom' | 'isVisible';

interface MapCanvasProps extends Omit<MapRendererProps, SharedProps> {
  /** A screen reader cannot reach pins, so the map is one element with this name. */
  label: string;
}

/** The basemap of the current theme, filling its parent. */
export function MapCanvas({ label, ...rendererProps }: MapCanvasProps): ReactElement {
  const { config, map } = useServices();
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  const mapStyle = useMemo(
    () => buildBasemapStyle({ scheme, mapboxToken: config.mapboxToken, glyphsUrl: map.glyphsUrl }),
    [scheme, config, map],
  );
  useTileCacheExpiry();

  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <map.Renderer
        {...rendererProps}
        mapStyle={mapStyle}
        images={PIN_IMAGES}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        isVisible={isFocused}
      />
    </View>
  );
}
