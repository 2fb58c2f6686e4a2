import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Building from 'lucide-react-native/icons/building';
import Earth from 'lucide-react-native/icons/earth';
import Fuel from 'lucide-react-native/icons/fuel';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shapes from 'lucide-react-native/icons/shapes';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSystemLinks } from '../../hooks/useSystemLinks';
import { ListRow } from '../ui/ListRow';
import { InformationScreen } from './InformationScreen';
import { SettingsGroup } from './SettingsGroup';

const SOURCES = {
  feed: { icon: Fuel, url: 'https://www.prix-carburants.gouv.fr/rubrique/opendata/' },
  openStreetMap: { icon: MapPin, url: 'https://www.openstreetmap.org/copyright' },
  mapbox: { icon: MapIcon, url: 'https://www.mapbox.com/about/maps/' },
  geoNames: { icon: Building, url: 'https://www.geonames.org/about.html' },
  naturalEarth: { icon: Earth, url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
  mapLibre: { icon: Layers, url: 'https://maplibre.org/' },
  inter: { icon: TypeIcon, url: 'https://rsms.me/inter/' },
  lucide: { icon: Shapes, url: 'https://lucide.dev/license' },
};

function SourceRow({ source }: { source: keyof typeof SOURCES }): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useSystemLinks();
  const { icon, url } = SOURCES[source];
  return (
    <ListRow
      label={t(`settings.sources.${source}.name`)}
      description={t(`settings.sources.${source}.credit`)}
      icon={icon}
      trailingIcon={ArrowUpRight}
      onPress={() => openUrl(url)}
    />
  );
}

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <InformationScreen
      title={t('settings.sources.title')}
      subtitle={t('settings.sources.subtitle')}
    >
      <SettingsGroup
        title={t('settings.sources.groups.stations')}
        footer={t('settings.sources.disclaimer')}
      >
        <SourceRow source="feed" />
        <SourceRow source="openStreetMap" />
      </SettingsGroup>
      <SettingsGroup title={t('settings.sources.groups.map')}>
        <SourceRow source="mapbox" />
        <SourceRow source="geoNames" />
        <SourceRow source="naturalEarth" />
        <SourceRow source="mapLibre" />
      </SettingsGroup>
      <SettingsGroup title={t('settings.sources.groups.design')}>
        <SourceRow source="inter" />
        <SourceRow source="lucide" />
      </SettingsGroup>
    </InformationScreen>
  );
}
