import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildFavorite, useFavorite } from '../../store/favoritesStore';
import { useSnapshot, useStation, useSyncFailure } from '../../store/snapshotStore';
import { SCREEN_MARGIN } from '../../theme/layout';
import { DownloadFailure } from '../prices/DownloadFailure';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { BackBar, Screen, ScreenTitle } from '../ui/Screen';
import { Skeleton, SkeletonRow } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';
import { AlertSettings } from './AlertSettings';

/** The state when neither the favorites nor the snapshot have the station. */
function MissingStation(): ReactElement {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const failure = useSyncFailure();

  if (snapshot) {
    return (
      <StatusMessage
        icon={SearchX}
        title={t('alerts.unknown.title')}
        message={t('alerts.unknown.message')}
      >
        <Button label={t('alerts.unknown.action')} onPress={() => router.dismissTo('/favorites')} />
      </StatusMessage>
    );
  }
  if (failure) return <DownloadFailure failure={failure} />;
  return (
    <Skeleton>
      <Card className="px-4">
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Card>
    </Skeleton>
  );
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const station = useStation(id);
  const favorite = useFavorite(id) ?? (station && buildFavorite(station));
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;

  return (
    <Screen>
      <BackBar />
      <ScrollView contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}>
        {favorite ? (
          <AlertSettings favorite={favorite} />
        ) : (
          <>
            <ScreenTitle title={t('alerts.title')} />
            <MissingStation />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
