import type { Station } from '@centilitre/domain';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { setLastNavigationAppId, useLastNavigationAppId } from '../../store/directionsStore';
import {
  buildWebDirectionsUrl,
  type NavigationApp,
  type NavigationAppId,
} from '../../utils/navigationApps';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

type TargetId = NavigationAppId | 'browser';
type Target = Pick<NavigationApp, 'buildUrl'> & { id: TargetId };

const BROWSER: Target = { id: 'browser', buildUrl: buildWebDirectionsUrl };

const TARGET_ICONS: Record<TargetId, LucideIcon> = {
  waze: Navigation2,
  googleMaps: MapPin,
  appleMaps: MapIcon,
  otherApp: Compass,
  browser: Globe,
};

interface NavigationAppListProps {
  station: Station;
  apps: NavigationApp[];
  onOpened: () => void;
}

/** The browser is offered when no app is installed, or once one has failed to open. */
export function NavigationAppList({
  station,
  apps,
  onOpened,
}: NavigationAppListProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const lastAppId = useLastNavigationAppId();
  const [failedTargetId, setFailedTargetId] = useState<TargetId | null>(null);
  const targets = apps.length === 0 || failedTargetId !== null ? [...apps, BROWSER] : apps;

  async function openTarget({ id, buildUrl }: Target): Promise<void> {
    try {
      await runtime.services.links.openUrl(buildUrl(station));
    } catch {
      setFailedTargetId(id);
      return;
    }
    if (id !== 'browser') setLastNavigationAppId(runtime, id);
    onOpened();
  }

  return (
    <View>
      {failedTargetId !== null && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('directions.failure.title', { app: t(`directions.apps.${failedTargetId}`) })}
          message={t('directions.failure.message')}
          className="mb-2"
        />
      )}
      {failedTargetId === null && apps.length === 0 && (
        <Banner
          icon={Info}
          tone="accent"
          title={t('directions.noApp.title')}
          message={t('directions.noApp.message')}
          className="mb-2"
        />
      )}
      {targets.map((target) => (
        <View key={target.id}>
          <ListRow
            label={t(`directions.apps.${target.id}`)}
            description={target.id === lastAppId ? t('directions.lastUsed') : undefined}
            leading={
              <View className="size-10 items-center justify-center rounded-button bg-accent-container">
                <Icon icon={TARGET_ICONS[target.id]} color="accent" />
              </View>
            }
            trailingIcon={ArrowUpRight}
            onPress={() => openTarget(target)}
          />
          <Divider />
        </View>
      ))}
      <AppText variant="caption" color="textSecondary" className="pt-3">
        {t('directions.privacy')}
      </AppText>
    </View>
  );
}
