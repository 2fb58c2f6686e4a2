import { toEuros, type FuelCode, type Station } from '@centilitre/domain';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNationalAverages } from '../../hooks/useNationalAverages';
import { useNow } from '../../store/clockStore';
import { isStationInactive, listFuelPrices } from '../../utils/stationState';
import { RestockAlertButton } from '../alerts/RestockAlertButton';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { FuelPriceRow } from './FuelPriceRow';

interface FuelPricesCardProps {
  station: Station;
  /** Null when the station lists no fuel. */
  selectedFuel: FuelCode | null;
  onSelect: (fuel: FuelCode) => void;
}

export function FuelPricesCard({
  station,
  selectedFuel,
  onSelect,
}: FuelPricesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel, formatPrice } = useFormatter();
  const nationalAverages = useNationalAverages();
  const isInactive = isStationInactive(station, useNow());

  if (selectedFuel === null) {
    return (
      <Card className="px-4 py-1">
        <ListRow
          icon={Fuel}
          label={t('station.prices.emptyTitle')}
          description={t('station.prices.emptyMessage')}
        />
      </Card>
    );
  }

  const fuelPrices = listFuelPrices(station);
  const selectedAverageMilli = nationalAverages[selectedFuel];
  return (
    <Card className="p-1">
      <View role="radiogroup" aria-label={t('station.prices.label')}>
        {fuelPrices.map((fuelPrice, rowIndex) => {
          const isSelected = fuelPrice.fuel === selectedFuel;
          const previousFuel = fuelPrices[rowIndex - 1]?.fuel;
          const hasDivider = !isSelected && rowIndex > 0 && previousFuel !== selectedFuel;
          // A tint would hide the grey badge and button of a fuel that is out of stock.
          const selectedClass = fuelPrice.outOfStock
            ? 'border-accent bg-transparent'
            : 'border-transparent bg-accent-container';
          return (
            <View
              key={fuelPrice.fuel}
              className={`rounded-button border ${isSelected ? selectedClass : 'border-transparent bg-transparent'}`}
            >
              <Divider className={`mx-3 ${hasDivider ? 'opacity-100' : 'opacity-0'}`} />
              <FuelPriceRow
                fuelPrice={fuelPrice}
                nationalAverageMilli={nationalAverages[fuelPrice.fuel]}
                isLastKnown={isInactive}
                isSelected={isSelected}
                onSelect={() => onSelect(fuelPrice.fuel)}
              />
              {fuelPrice.outOfStock && !isInactive && (
                <View className="-mt-1 px-3 pb-1">
                  <RestockAlertButton station={station} fuel={fuelPrice.fuel} />
                </View>
              )}
            </View>
          );
        })}
      </View>
      {selectedAverageMilli !== undefined && (
        <AppText variant="caption" color="textSecondary" className="px-3 py-2">
          {t('station.prices.nationalAverage', {
            fuel: formatFuel(selectedFuel),
            price: formatPrice(toEuros(selectedAverageMilli)),
          })}
        </AppText>
      )}
    </Card>
  );
}
