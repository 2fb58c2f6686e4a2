import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import { isWatched, type Favorite } from '../../store/favoritesStore';
import { usePreference } from '../../store/preferencesStore';
import { useSnapshot, useStation } from '../../store/snapshotStore';
import { useSubscriptionStatus } from '../../store/subscriptionStore';
import { getFavoriteStatus, getFavoriteTexts } from '../../utils/favoriteStatus';
import { BrandMonogram } from '../prices/BrandMonogram';
import { DataAgeWarning } from '../prices/DataAgeWarning';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { ScreenTitle } from '../ui/Screen';
import { AlertRulesEditor } from './AlertRulesEditor';
import { AlertStatusBanner } from './AlertStatusBanner';
import { useAlertBlocker } from './useAlertBlocker';

/** Confirms that the relay holds the rules. A problem shows in the banner instead. */
function UploadBadge(): ReactElement | null {
  const { t } = useTranslation();
  const blocker = useAlertBlocker();
  const { isPending, failure } = useSubscriptionStatus();
  if (blocker !== null || (isPending && failure !== null)) return null;
  return isPending ? (
    <Badge label={t('alerts.status.saving')} />
  ) : (
    <Badge label={t('alerts.status.active')} tone="success" icon={Check} />
  );
}

export function AlertSettings({ favorite }: { favorite: Favorite }): ReactElement {
  const { t } = useTranslation();
  const { formatClosure } = useFormatter();
  const snapshot = useSnapshot();
  const station = useStation(favorite.stationId);
  const fuel = usePreference('fuel');
  const now = useNow();
  const { brand, title, subtitle } = getFavoriteTexts(favorite, station);
  const status = snapshot && getFavoriteStatus(snapshot, favorite.stationId, fuel, now);
  const isOperating = status?.kind !== 'delisted' && status?.kind !== 'closed';

  return (
    <>
      <ScreenTitle title={t('alerts.title')}>
        {isWatched(favorite) && isOperating && <UploadBadge />}
      </ScreenTitle>
      <View accessible className="flex-row items-center gap-3">
        <BrandMonogram brand={brand} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      <DataAgeWarning className="mt-3" />
      <AlertStatusBanner className="mt-3" />
      {status?.kind === 'delisted' && (
        <Banner
          icon={MapPinOff}
          title={t('favorites.delisted.title')}
          message={t('alerts.delistedMessage')}
          className="mt-3"
        />
      )}
      {status?.kind === 'closed' && (
        <Banner
          icon={CircleSlash}
          title={formatClosure(status.closure, now)}
          message={t('alerts.closedMessage')}
          className="mt-3"
        />
      )}
      <AlertRulesEditor
        favorite={favorite}
        prices={station?.prices ?? {}}
        showsPrices={isOperating}
      />
    </>
  );
}
