import type { Shortage } from '@centilitre/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAreFuelsCombined } from '../../hooks/useOffers';
import { useSelectedFuel } from '../../store/selectedFuelStore';
import { Banner } from '../ui/Banner';

interface ShortageBannerProps {
  shortage: Shortage;
  onShowStations: () => void;
}

export function ShortageBanner({ shortage, onShowStations }: ShortageBannerProps): ReactElement {
  const { t } = useTranslation();
  const selectedFuel = useSelectedFuel();
  const fuel = t(`compare.shortage.fuels.${useAreFuelsCombined() ? 'combined' : selectedFuel}`);
  const { inStockCount, stationCount } = shortage;
  return (
    <Banner
      icon={TriangleAlert}
      title={
        stationCount === 1
          ? t('compare.shortage.onlyStation')
          : t('compare.shortage.title', { count: inStockCount, stationCount, fuel })
      }
      action={{ label: t('compare.shortage.show'), onPress: onShowStations }}
      className="mt-2"
    />
  );
}
