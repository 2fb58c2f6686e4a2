import { FUEL_CODES } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { selectFuel, useSelectedFuel } from '../../store/selectedFuelStore';
import { Chip } from '../ui/Chip';

/** Spans the screen's full width, and has its own side margins. */
export function FuelChipBar({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const runtime = useRuntime();
  const selectedFuel = useSelectedFuel();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('common.fuel')}
      showsHorizontalScrollIndicator={false}
      // The negative margin cancels the padding that keeps the chips' shadows from being clipped.
      className="-my-3 shrink-0 grow-0"
      contentContainerClassName="grow gap-1.5 px-4 py-3"
    >
      {FUEL_CODES.map((fuel) => (
        <Chip
          key={fuel}
          label={formatFuel(fuel)}
          isSelected={fuel === selectedFuel}
          onPress={() => selectFuel(runtime, fuel)}
          variant={isFloating ? 'floating' : 'surface'}
          className="grow"
        />
      ))}
    </ScrollView>
  );
}
