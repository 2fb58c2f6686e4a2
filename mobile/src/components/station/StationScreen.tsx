import { fuelCodeSchema } from '@centilitre/domain';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useStation } from '../../store/snapshotStore';
import { Screen } from '../ui/Screen';
import { MissingStation } from './MissingStation';
import { StationContent } from './StationContent';

// From iOS 26, a swipe anywhere goes back by default, which would take drags from the chart.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function StationScreen(): ReactElement {
  const { id, fuel } = useLocalSearchParams<{ id: string; fuel?: string }>();
  const station = useStation(id);
  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {station ? (
        <StationContent
          key={`${id}/${fuel}`}
          station={station}
          initialFuel={fuelCodeSchema.safeParse(fuel).data}
        />
      ) : (
        <MissingStation />
      )}
    </Screen>
  );
}
