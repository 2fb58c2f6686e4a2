import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { clearChosenCenter, useChosenCenter } from '../../store/centerStore';
import { useIsLargeText } from '../../theme/layout';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { FilterSheetButton } from '../filters/FilterSheetButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { openSearch } from './centerActions';

/** The Map's floating search field. Its parent supplies the side margins. */
export function SearchBar(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLargeText = useIsLargeText();
  const label = useChosenCenter()?.label;
  const hasCenter = label !== undefined;
  return (
    <View className="flex-row items-center rounded-full bg-surface pr-1" style={FLOATING_SHADOW}>
      <Pressable
        role="button"
        aria-label={hasCenter ? t('search.currentCenter', { label }) : t('search.title')}
        onPress={openSearch}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 pl-4 active:opacity-70"
      >
        <Icon icon={hasCenter ? MapPin : Search} color={hasCenter ? 'accent' : 'textSecondary'} />
        <AppText
          variant={hasCenter ? 'bodyStrong' : 'body'}
          color={hasCenter ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          className="flex-1"
        >
          {label ?? t(isLargeText ? 'search.title' : 'search.placeholder')}
        </AppText>
      </Pressable>
      {hasCenter && (
        <IconButton
          icon={X}
          label={t('search.backToAroundMe')}
          variant="plain"
          color="textSecondary"
          onPress={() => clearChosenCenter(runtime)}
        />
      )}
      <FilterSheetButton variant="plain" />
    </View>
  );
}
