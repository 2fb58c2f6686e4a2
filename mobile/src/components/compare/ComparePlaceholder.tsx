import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocationHint, type LocationHint } from '../../hooks/useLocationHint';
import { useCenter } from '../../store/centerStore';
import { useSnapshot, useSyncFailure } from '../../store/snapshotStore';
import { DownloadFailure } from '../prices/DownloadFailure';
import { openCenterPicker, openSearch } from '../search/centerActions';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

/** The hint's own labels are shortened for the Map, and would be unclear on a lone button. */
const LOCATION_ACTION_KEYS = {
  askable: 'compare.center.locate',
  blocked: 'common.openSettings',
  disabled: 'common.openSettings',
  unavailable: 'common.retry',
} as const;

function CompareSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-6 pt-2">
        <Card className="p-3">
          <SkeletonBlock className="h-5 w-32" />
          <SkeletonRow />
          <SkeletonBlock className="h-4 w-full" />
        </Card>
        <Card className="px-3">
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
        </Card>
      </View>
    </Skeleton>
  );
}

function MissingCenter({ hint }: { hint: LocationHint }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage icon={hint.icon} title={t('compare.center.noneTitle')} message={hint.text}>
      <Button label={t('compare.center.search')} icon={Search} onPress={openSearch} />
      <Button
        label={t('search.pickOnMap')}
        icon={MapIcon}
        variant="secondary"
        onPress={openCenterPicker}
      />
      {hint.problem !== 'outsideFrance' && (
        <Button
          label={t(LOCATION_ACTION_KEYS[hint.problem])}
          variant="plain"
          onPress={hint.action.onPress}
        />
      )}
    </StatusMessage>
  );
}

/** Stands for the list while the prices or the centre are missing. */
export function ComparePlaceholder(): ReactElement {
  const snapshot = useSnapshot();
  const failure = useSyncFailure();
  const center = useCenter();
  const locationHint = useLocationHint();

  if (!snapshot && failure) return <DownloadFailure failure={failure} />;
  if (!center && locationHint) return <MissingCenter hint={locationHint} />;
  return <CompareSkeleton />;
}
