import { router } from 'expo-router';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useRuntime, useStoreState } from '../../runtime/RuntimeProvider';
import { snapshotStore, useSnapshot, useSyncFailure } from '../../store/snapshotStore';
import { syncSnapshot } from '../../sync/snapshotSync';
import { ChartSkeleton } from '../charts/ChartSkeleton';
import { DownloadFailure } from '../prices/DownloadFailure';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { BackBar } from '../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

function StationSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        <View className="flex-row items-center gap-3 py-2">
          <SkeletonBlock className="size-12" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-6 w-1/2" />
            <SkeletonBlock className="h-4 w-4/5" />
          </View>
        </View>
        <Card className="px-4 py-1">
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
        </Card>
        <Card className="p-4">
          <ChartSkeleton />
        </Card>
      </View>
    </Skeleton>
  );
}

/** With `isOffline`, the station may exist in a snapshot newer than the phone's. */
function UnknownStation({ isOffline }: { isOffline: boolean }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isDownloading = useStoreState(snapshotStore, (state) => state.isDownloading);
  return (
    <StatusMessage
      icon={MapPinX}
      title={t('station.notFound.title')}
      message={t(isOffline ? 'station.notFound.offlineMessage' : 'station.notFound.message')}
    >
      {isOffline && (
        <Button
          label={t('common.retry')}
          isLoading={isDownloading}
          onPress={() => syncSnapshot(runtime)}
        />
      )}
      <Button
        label={t('common.notFound.action')}
        variant={isOffline ? 'secondary' : 'primary'}
        onPress={() => router.dismissTo('/')}
      />
    </StatusMessage>
  );
}

/** Station Detail while the snapshot does not have the station, as after a link at launch. */
export function MissingStation(): ReactElement {
  const hasSnapshot = useSnapshot() !== null;
  const failure = useSyncFailure();
  const isDownloading = useStoreState(snapshotStore, (state) => state.isDownloading);
  const isLoading = failure === null && (!hasSnapshot || isDownloading);
  return (
    <>
      <BackBar />
      <ScrollView
        contentContainerClassName={`grow px-4 pb-12 ${isLoading ? '' : 'justify-center'}`}
      >
        {isLoading && <StationSkeleton />}
        {!isLoading && hasSnapshot && <UnknownStation isOffline={failure !== null} />}
        {!hasSnapshot && failure !== null && <DownloadFailure failure={failure} />}
      </ScrollView>
    </>
  );
}
