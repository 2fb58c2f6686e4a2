import type { MapLayer, MapRendererProps, MapSource } from '@centilitre/mobile/src/services/map';
import { Asset } from 'expo-asset';
import type { GeoJSON } from 'geojson';
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as BrowserMap,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';

export async function addImages(
  map: BrowserMap,
  images: MapRendererProps['images'],
): Promise<void> {
  const additions = Object.entries(images).map(async ([name, assetModule]) => {
    const { uri, width } = Asset.fromModule(assetModule);
    const { data } = await map.loadImage(uri);
    map.addImage(name, data, { pixelRatio: data.width / (width ?? data.width) });
  });
  await Promise.all(additions);
}

/** Keeps `overlays` on top of the new basemap. */
export function replaceBasemap(
  map: BrowserMap,
  mapStyle: MapRendererProps['mapStyle'],
  overlays: MapSource[],
): void {
  const { sources, layers } = map.getStyle();
  const overlayIds = overlays.map(({ id }) => id);
  const overlaySources = Object.entries(sources).filter(([id]) => overlayIds.includes(id));
  const overlayLayers = layers.filter(
    (layer) => 'source' in layer && overlayIds.includes(layer.source),
  );
  map.setStyle({
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [...mapStyle.layers, ...overlayLayers],
  } as StyleSpecification);
}

function addSource(map: BrowserMap, { id, data, options, layers }: MapSource): void {
  map.addSource(id, { type: 'geojson', data: JSON.parse(data), ...options } as SourceSpecification);
  for (const layer of layers) map.addLayer({ ...layer, source: id } as LayerSpecification);
}

/** maplibre-gl ignores a value that is equal to the current one. */
function updateLayer(map: BrowserMap, { id, paint = {}, layout = {} }: MapLayer): void {
  for (const [name, value] of Object.entries(paint))
    map.setPaintProperty(id, name as never, value as never);
  for (const [name, value] of Object.entries(layout))
    map.setLayoutProperty(id, name as never, value as never);
}

export function syncSources(map: BrowserMap, sources: MapSource[], previous: MapSource[]): void {
  for (const source of sources) {
    const previousSource = previous.find(({ id }) => id === source.id);
    if (!previousSource) {
      addSource(map, source);
      continue;
    }
    if (source.data !== previousSource.data) {
      void map.getSource<GeoJSONSource>(source.id)?.setData(JSON.parse(source.data) as GeoJSON);
    }
    for (const layer of source.layers) updateLayer(map, layer);
  }
}
