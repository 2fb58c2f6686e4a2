import { COMBINABLE_FUELS, FUEL_CODES, type FuelCode } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { usePreference } from '../../store/preferencesStore';
import { selectFuel, useSelectedFuel } from '../../store/selectedFuelStore';
import { ChipScroller } from '../filters/ChipScroller';
import { Chip } from '../ui/Chip';

/** Spans the screen's full width. SP95 and E10 share one chip while they are compared together. */
export function FuelChipBar({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const runtime = useRuntime();
  const selectedFuel = useSelectedFuel();
  const combinesFuels = usePreference('combinesSp95AndE10');
  const isCombined = (fuel: FuelCode): boolean => combinesFuels && COMBINABLE_FUELS.includes(fuel);
  const combinedChipFuel = selectedFuel === 'e10' ? 'e10' : 'sp95';

  return (
    <ChipScroller
      role="radiogroup"
      label={t('common.fuel')}
      isFloating={isFloating}
      startsAtEnd={FUEL_CODES.indexOf(selectedFuel) >= FUEL_CODES.length / 2}
    >
      {FUEL_CODES.filter((fuel) => !isCombined(fuel) || fuel === combinedChipFuel).map((fuel) => (
        <Chip
          key={fuel}
          label={isCombined(fuel) ? t('compare.combinedFuels') : formatFuel(fuel)}
          isSelected={fuel === selectedFuel}
          onPress={() => selectFuel(runtime, fuel)}
          variant={isFloating ? 'floating' : 'surface'}
          className="grow"
        />
      ))}
    </ChipScroller>
  );
}
