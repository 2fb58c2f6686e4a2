import { getStationTitle, type Station } from '@centilitre/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { useLastNavigationAppId } from '../../store/directionsStore';
import { listInstalledApps, type NavigationApp } from '../../utils/navigationApps';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { NavigationAppList } from './NavigationAppList';

interface DirectionsButtonProps {
  station: Station;
  className?: string;
}

export function DirectionsButton({ station, className }: DirectionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const lastAppId = useLastNavigationAppId();
  const [apps, setApps] = useState<NavigationApp[]>([]);
  const [isOpen, setIsOpen] = useState(false);

  async function openChooser(): Promise<void> {
    setApps(await listInstalledApps(links, lastAppId));
    setIsOpen(true);
  }

  return (
    <>
      <Button
        label={t('directions.button')}
        icon={Navigation}
        onPress={openChooser}
        className={className}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('directions.title')}
        subtitle={`${getStationTitle(station)} · ${station.city}`}
      >
        <NavigationAppList station={station} apps={apps} onOpened={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
