import { TabList, Tabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { TAB_CAPSULE_HEIGHT, useTabCapsuleOffset } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, RADII } from '../../theme/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TAB_ROUTES = [
  { name: 'map', href: '/', icon: MapIcon },
  { name: 'compare', href: '/compare', icon: ListOrdered },
  { name: 'favorites', href: '/favorites', icon: Star },
  { name: 'statistics', href: '/statistics', icon: ChartLine },
  { name: 'settings', href: '/settings', icon: Settings },
] as const;

const CAPSULE_MARGIN = 12;

interface TabButtonProps extends TabTriggerSlotProps {
  icon: LucideIcon;
  label: string;
}

function TabButton({ icon, label, isFocused, onPress }: TabButtonProps): ReactElement {
  const color = isFocused ? 'accent' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={(event) => {
        playSelectionHaptic();
        onPress?.(event);
      }}
      className={`min-w-12 grow items-center justify-center gap-0.5 rounded-full active:opacity-70 ${isFocused ? 'bg-accent-container' : 'bg-transparent'}`}
    >
      <Icon icon={icon} size={22} color={color} />
      <AppText variant="micro" color={color} className="min-w-12 text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const capsuleStyle = {
    position: 'absolute',
    left: CAPSULE_MARGIN,
    right: CAPSULE_MARGIN,
    bottom: useTabCapsuleOffset(),
    height: TAB_CAPSULE_HEIGHT,
    padding: 4,
    // In the dark theme a shadow does not separate the capsule from the cards beneath it.
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.border : colors.surface,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  } as const;

  return (
    <Tabs>
      <TabSlot style={{ flex: 1 }} />
      <TabList role="tablist" style={capsuleStyle}>
        {TAB_ROUTES.map(({ name, href, icon }) => (
          <TabTrigger key={name} name={name} href={href} asChild>
            <TabButton icon={icon} label={t(`common.tabs.${name}`)} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}
