import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';

import { useSystemLinks } from '../../hooks/useSystemLinks';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../ui/AppText';
import { OverlayGroup } from './OverlayGroup';

const MAPBOX_LOGO = require('../../../assets/map/generated/mapbox-logo.png');
const MAPBOX_LOGO_SIZE = { width: 85, height: 21 };

/** Mapbox requires its logo and these three links on every map that shows its tiles. */
export function MapAttribution({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { config } = useServices();
  const { openUrl } = useSystemLinks();

  if (config.mapboxToken === null) return null;

  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('map.attribution.improve'), url: 'https://www.mapbox.com/map-feedback/' },
  ];
  return (
    <OverlayGroup className={className}>
      <Image aria-label="Mapbox" source={MAPBOX_LOGO} style={MAPBOX_LOGO_SIZE} />
      <View className="flex-row gap-1.5 self-start rounded-small bg-surface px-1.5">
        {links.map(({ label, url }) => (
          <Pressable
            key={url}
            role="link"
            onPress={() => openUrl(url)}
            // The target extends upwards, over the logo.
            className="-mt-6 min-h-11 justify-end pb-0.5 active:opacity-70"
          >
            <AppText variant="micro" color="textSecondary">
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </OverlayGroup>
  );
}
