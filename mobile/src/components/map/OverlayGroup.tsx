import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** Lays out controls over the map. A touch between them reaches the map. */
export function OverlayGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.passThrough, style]} {...viewProps} />;
}
