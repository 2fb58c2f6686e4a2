import type { Coordinates } from '@centilitre/domain';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { ComponentType, Ref } from 'react';

export interface MapCamera extends Coordinates {
  zoom: number;
}

export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** Between renders, only `data` and the values in a layer's `paint` and `layout` may change. */
export interface MapSource {
  id: string;
  /** GeoJSON text. The renderer parses and clusters it again whenever it differs. */
  data: string;
  options?: Pick<
    GeoJSONSourceSpecification,
    'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties'
  >;
  /** How far from a feature a press still hits it, in points. Without it, no press does. */
  hitSlop?: number;
  layers: MapLayer[];
}

/** A press on the features of the topmost source that was hit. */
export interface FeaturePress {
  point: Coordinates;
  features: Feature[];
  /** Both reject when the data has changed since the press. */
  getClusterExpansionZoom: (clusterId: number) => Promise<number>;
  getClusterLeaves: (clusterId: number, limit: number) => Promise<Feature[]>;
}

export interface MapHandle {
  /** Waits until the map can move; a later call replaces one that is waiting. */
  moveCamera: (camera: MapCamera, durationMs: number) => void;
}

export interface MapRendererProps {
  ref: Ref<MapHandle>;
  /** The basemap. A different object reloads the map. */
  mapStyle: StyleSpecification;
  /** The results of `require('name.png')`, by the name that layers use. */
  images: Record<string, number>;
  /** Drawn over the basemap, the last on top. */
  sources: MapSource[];
  /** Read whenever the map's view is created. */
  initialCamera: MapCamera;
  minZoom: number;
  maxZoom: number;
  /** False while another screen hides the map. */
  isVisible: boolean;
  onCameraSettle: (camera: MapCamera, isUserGesture: boolean) => void;
  onFeaturePress?: (press: FeaturePress) => void;
  onBackgroundPress?: () => void;
}

export interface MapService {
  /** Fills its parent. North is always up. */
  Renderer: ComponentType<MapRendererProps>;
  /** The URL template of the bundled glyph files. */
  glyphsUrl: string;
  /** Deletes the cached tiles. */
  clearCache: () => Promise<void>;
}
