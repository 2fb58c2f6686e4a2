import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServiceLabels } from '../../hooks/useServiceLabels';
import { AppText } from '../ui/AppText';
import { Card, SectionTitle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { getServiceIcon, sortServices } from './serviceCatalog';

export function ServicesSection({ services }: { services: string[] }): ReactElement {
  const { t } = useTranslation();
  const getServiceLabel = useServiceLabels();
  return (
    <>
      <SectionTitle title={t('station.services.title')} />
      {services.length === 0 ? (
        <Card className="px-4 py-1">
          <ListRow icon={Store} label={t('station.services.empty')} />
        </Card>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {sortServices(services).map((service) => (
            <View
              key={service}
              className="min-h-9 max-w-full grow flex-row items-center gap-1.5 rounded-button bg-surface px-3 py-1"
            >
              <Icon icon={getServiceIcon(service)} size={16} color="accent" />
              <AppText variant="caption" className="shrink">
                {getServiceLabel(service)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
