import { FUEL_CODES } from '@centilitre/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DownloadStatus } from '../../hooks/useScreenDownload';
import { ChartSkeleton } from '../charts/ChartSkeleton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

function StatisticsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="gap-3 p-4">
        <SkeletonBlock className="h-3 w-2/5" />
        <SkeletonBlock className="h-8 w-1/3" />
        <ChartSkeleton />
        <SkeletonBlock className="h-11" />
      </Card>
      <View className="mt-10 flex-row flex-wrap gap-2">
        {FUEL_CODES.map((fuel) => (
          <Card key={fuel} className="grow basis-[30%] gap-2 p-3">
            <SkeletonBlock className="h-3 w-1/2" />
            <SkeletonBlock className="h-8 w-4/5" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

interface MissingStatisticsProps {
  download: DownloadStatus;
  /** The relay has answered, with no average. */
  isEmpty: boolean;
}

export function MissingStatistics({ download, isEmpty }: MissingStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { failure, isLoading, retry } = download;
  if (failure === null && !isEmpty) return <StatisticsSkeleton />;

  const contents = {
    empty: { icon: ChartLine, message: t('statistics.emptyMessage') },
    offline: { icon: WifiOff, message: t('statistics.offlineMessage') },
    unavailable: { icon: CloudAlert, message: t('common.download.unavailableMessage') },
  };
  return (
    <View className="grow justify-center">
      <StatusMessage
        {...contents[failure ?? 'empty']}
        tone={failure ? 'warning' : 'accent'}
        title={t(failure ? 'statistics.unavailableTitle' : 'statistics.emptyTitle')}
      >
        <Button label={t('common.retry')} isLoading={isLoading} onPress={retry} />
      </StatusMessage>
    </View>
  );
}
