import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLocationHint } from '../../hooks/useLocationHint';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useChosenCenter } from '../../store/centerStore';
import { useIsLargeText } from '../../theme/layout';
import { centerOnPosition, openCenterPicker, openSearch } from '../search/centerActions';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

function AroundMeButton(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const label = t('search.backToAroundMe');
  const onPress = (): void => centerOnPosition(runtime);

  if (isNarrow || isLargeText) {
    return (
      <IconButton icon={X} label={label} variant="plain" color="textSecondary" onPress={onPress} />
    );
  }
  return (
    <Chip
      role="button"
      icon={LocateFixed}
      label={t('search.aroundMe')}
      accessibilityLabel={label}
      isSelected={false}
      onPress={onPress}
    />
  );
}

/** Names the centre of the comparison, and opens the ways to change it. */
export function CenterSelector(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const chosenCenter = useChosenCenter();
  const locationHint = useLocationHint();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    chosenCenter?.label ?? t(locationHint === null ? 'search.aroundMe' : 'compare.center.none');

  function closeSheetThen(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <View className="flex-row items-center justify-between gap-x-2">
      <Pressable
        role="button"
        aria-label={t('compare.center.label', { center: label })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-70"
      >
        <Icon icon={MapPin} size={17} color="accent" />
        <AppText variant="bodyStrong" color="accent" className="shrink">
          {label}
        </AppText>
        <Icon icon={ChevronDown} size={17} color="accent" />
      </Pressable>
      {chosenCenter && locationHint === null && <AroundMeButton />}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('compare.center.none')}>
        <ListRow
          icon={LocateFixed}
          label={t('search.aroundMe')}
          description={locationHint?.text}
          onPress={() => closeSheetThen(() => centerOnPosition(runtime))}
        />
        <Divider />
        <ListRow
          icon={Search}
          label={t('compare.center.search')}
          onPress={() => closeSheetThen(openSearch)}
        />
        <Divider />
        <ListRow
          icon={MapIcon}
          label={t('search.pickOnMap')}
          onPress={() => closeSheetThen(openCenterPicker)}
        />
      </Sheet>
    </View>
  );
}
