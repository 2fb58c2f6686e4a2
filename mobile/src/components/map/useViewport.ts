import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Viewport } from '../../map/viewport';

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface MeasuredViewport {
  viewport: Viewport;
  handleMapLayout: LayoutHandler;
  handleTopLayout: LayoutHandler;
  handleBottomLayout: LayoutHandler;
}

/** Measures the map and its two overlays, starting from the window's size. */
export function useViewport(estimatedInsets: Omit<Viewport, 'width' | 'height'>): MeasuredViewport {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height, ...estimatedInsets });

  function createHandler(
    getChanges: (size: { width: number; height: number }) => Partial<Viewport>,
  ): LayoutHandler {
    return ({ nativeEvent: { layout } }) => {
      // A hidden screen measures 0.
      if (layout.width > 0) setViewport((current) => ({ ...current, ...getChanges(layout) }));
    };
  }

  return {
    viewport,
    handleMapLayout: createHandler((size) => ({ width: size.width, height: size.height })),
    handleTopLayout: createHandler((size) => ({ topInset: size.height })),
    handleBottomLayout: createHandler((size) => ({ bottomInset: size.height })),
  };
}
