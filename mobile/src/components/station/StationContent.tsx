import type { FuelCode, Station } from '@centilitre/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useSelectedFuel } from '../../store/selectedFuelStore';
import { runDownload } from '../../sync/screenDownloads';
import { defineHistoryDownload } from '../../sync/seriesDownloads';
import { useIsLargeText } from '../../theme/layout';
import { pickListedFuel } from '../../utils/stationState';
import { StationAlertsButton } from '../alerts/StationAlertsButton';
import { DirectionsButton } from '../directions/DirectionsButton';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { DataAgeWarning } from '../prices/DataAgeWarning';
import { ReportButton } from '../reports/ReportButton';
import { BackBar } from '../ui/Screen';
import { FuelPricesCard } from './FuelPricesCard';
import { HistoryCard } from './HistoryCard';
import { OpeningHoursSection } from './OpeningHoursSection';
import { ServicesSection } from './ServicesSection';
import { ShareButton } from './ShareButton';
import { StationHeader } from './StationHeader';
import { StationNotice } from './StationNotice';

const ACTION_BAR_PADDING = 12;

interface StationContentProps {
  station: Station;
  initialFuel: FuelCode | undefined;
}

export function StationContent({ station, initialFuel }: StationContentProps): ReactElement {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const mapFuel = useSelectedFuel();
  const [requestedFuel, setRequestedFuel] = useState(initialFuel ?? mapFuel);
  const fuel = pickListedFuel(station, [requestedFuel, mapFuel]);
  const refreshControl = usePullToRefresh(async () => {
    if (fuel) await runDownload(runtime, defineHistoryDownload(station.id, fuel));
  });
  // With large text, two buttons in the action bar would cover too much of the screen.
  const reportButton = <ReportButton station={station} fuel={fuel ?? mapFuel} />;

  return (
    <>
      <BackBar>
        <ShareButton station={station} fuel={fuel} />
        <StationAlertsButton station={station} />
        <FavoriteButton station={station} />
      </BackBar>
      <ScrollView refreshControl={refreshControl} contentContainerClassName="px-4 pb-6 pt-1">
        <View className="gap-3">
          <StationHeader station={station} />
          <DataAgeWarning />
          <StationNotice station={station} />
          <FuelPricesCard station={station} selectedFuel={fuel} onSelect={setRequestedFuel} />
          {fuel && <HistoryCard stationId={station.id} fuel={fuel} />}
        </View>
        <OpeningHoursSection station={station} />
        <ServicesSection services={station.services} />
        {isLargeText && <View className="pt-6">{reportButton}</View>}
      </ScrollView>
      <View
        className="flex-row gap-2 border-t border-border bg-surface px-4 pt-3"
        style={{ paddingBottom: Math.max(insets.bottom, ACTION_BAR_PADDING) }}
      >
        {!isLargeText && reportButton}
        <DirectionsButton station={station} className="flex-1" />
      </View>
    </>
  );
}
