import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime, useStoreState } from '../../runtime/RuntimeProvider';
import { snapshotStore, useSyncFailure } from '../../store/snapshotStore';
import { syncSnapshot } from '../../sync/snapshotSync';
import { Badge } from '../ui/Badge';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../ui/Skeleton';
import { FloatingCard } from './FloatingCard';
import { NoticeCard } from './NoticeCard';

/** The card while the phone holds no prices: loading, or the failure of the first download. */
export function DownloadCard(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const failure = useSyncFailure();
  const isDownloading = useStoreState(snapshotStore, (state) => state.isDownloading);

  if (failure) {
    return (
      <NoticeCard
        icon={failure === 'offline' ? WifiOff : CloudAlert}
        title={t(`common.download.${failure}Title`)}
        message={t(`common.download.${failure}Message`)}
        action={{
          label: t('common.retry'),
          isLoading: isDownloading,
          onPress: () => syncSnapshot(runtime),
        }}
      />
    );
  }
  return (
    <FloatingCard>
      <View className="items-start">
        <Badge tone="accent" label={t('map.loading')} />
      </View>
      <Skeleton>
        <SkeletonRow />
        <SkeletonBlock className="mt-2 h-12" />
      </Skeleton>
    </FloatingCard>
  );
}
