import { countActiveFilters } from '@centilitre/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFilters } from '../../store/filtersStore';
import { AppText } from '../ui/AppText';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { FilterForm } from './FilterForm';

/** The button that shows the number of active filters, and the sheet that it opens. */
export function FilterSheetButton({ variant }: Pick<IconButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const count = countActiveFilters(useFilters());
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={count === 0 ? t('filters.title') : t('filters.activeLabel', { count })}
        variant={variant}
        color="accent"
        onPress={() => setIsOpen(true)}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute right-0.5 top-0.5 h-4 min-w-4 items-center justify-center rounded-full bg-accent px-1"
        >
          <AppText variant="micro" color="onAccent">
            {count}
          </AppText>
        </View>
      )}
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('filters.title')}
        subtitle={t('filters.subtitle')}
      >
        <FilterForm onDone={closeSheet} />
      </Sheet>
    </View>
  );
}
