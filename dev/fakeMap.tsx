import type { MapRendererProps, MapService } from '@centilitre/mobile/src/services/map';
import { useEffect, useImperativeHandle } from 'react';

/** Draws nothing. Tests read the props that a renderer would draw, and call their handlers. */
export interface FakeMap extends MapService {
  /** The props of the visible map at its last render. */
  props: MapRendererProps | null;
  /** How many times each source's GeoJSON was sent, by source id. */
  uploadCounts: Record<string, number>;
  clearCacheCount: number;
}

export function createFakeMap(): FakeMap {
  const uploadedData = new Map<string, string>();

  function recordRender(props: MapRendererProps): void {
    fake.props = props;
    for (const { id, data } of props.sources) {
      if (uploadedData.get(id) === data) continue;
      uploadedData.set(id, data);
      fake.uploadCounts[id] = (fake.uploadCounts[id] ?? 0) + 1;
    }
  }

  function FakeMapRenderer({ ref, ...props }: MapRendererProps): null {
    useImperativeHandle(ref, () => ({
      moveCamera: (camera) => props.onCameraSettle(camera, false),
    }));
    useEffect(() => {
      if (props.isVisible) recordRender({ ref, ...props });
    });
    return null;
  }

  const fake: FakeMap = {
    props: null,
    uploadCounts: {},
    clearCacheCount: 0,
    Renderer: FakeMapRenderer,
    glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
    async clearCache() {
      fake.clearCacheCount++;
    },
  };
  return fake;
}
