import type { FuelCode } from '@centilitre/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useFormatter } from '../../hooks/useFormatter';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScreenDownload } from '../../hooks/useScreenDownload';
import { useNow } from '../../store/clockStore';
import { useSelectedFuel } from '../../store/selectedFuelStore';
import { useCachedStatistics } from '../../store/seriesCacheStore';
import { STATISTICS_DOWNLOAD } from '../../sync/seriesDownloads';
import { SCREEN_MARGIN, useTabContentInset } from '../../theme/layout';
import { computeWeeklyChangeMilli } from '../../utils/dailySeries';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { SectionTitle } from '../ui/Card';
import { Screen, ScreenTitle } from '../ui/Screen';
import { FuelAverageTile } from './FuelAverageTile';
import { MissingStatistics } from './MissingStatistics';
import { TrendCard } from './TrendCard';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern, formatInstant } = useFormatter();
  const now = useNow();
  const isMotionReduced = useReducedMotion();
  const paddingBottom = useTabContentInset();
  const scrollViewRef = useRef<ScrollView>(null);
  const download = useScreenDownload(STATISTICS_DOWNLOAD);
  const refreshControl = usePullToRefresh(download.retry);
  const statistics = useCachedStatistics();
  const mapFuel = useSelectedFuel();
  const [chosenFuel, setChosenFuel] = useState<FuelCode | null>(null);

  const fuels = statistics?.fuels ?? [];
  const selectedAverages = fuels.find(({ fuel }) => fuel === (chosenFuel ?? mapFuel));
  const hasWeeklyChange = fuels.some(({ series }) => computeWeeklyChangeMilli(series) !== null);
  const subtitle = selectedAverages
    ? t('statistics.subtitle', {
        date: formatDatePattern(selectedAverages.series.endDate, 'D MMMM'),
      })
    : t('statistics.subtitleWithoutDate');

  function showFuel(fuel: FuelCode): void {
    setChosenFuel(fuel);
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      >
        <ScreenTitle title={t('common.tabs.statistics')} subtitle={subtitle} />
        {statistics && selectedAverages ? (
          <>
            {download.failure !== null && (
              <Banner
                icon={WifiOff}
                title={t('statistics.cached', {
                  from: formatInstant('from', statistics.fetchedAt, now),
                })}
                className="mb-3"
              />
            )}
            <TrendCard averages={selectedAverages} />
            <SectionTitle
              title={t(hasWeeklyChange ? 'statistics.allFuelsWithChange' : 'statistics.allFuels')}
            />
            <View
              role="radiogroup"
              aria-label={t('common.fuel')}
              className="flex-row flex-wrap gap-2"
            >
              {fuels.map((averages) => (
                <FuelAverageTile
                  key={averages.fuel}
                  averages={averages}
                  isSelected={averages === selectedAverages}
                  onSelect={() => showFuel(averages.fuel)}
                />
              ))}
            </View>
            <AppText variant="caption" color="textSecondary" className="px-1 pt-3">
              {t('statistics.method')}
            </AppText>
          </>
        ) : (
          <MissingStatistics download={download} isEmpty={statistics !== null} />
        )}
      </ScrollView>
    </Screen>
  );
}
