import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FLOATING_SHADOW } from '../../theme/tokens';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  /** `surface` on the page, `floating` over the map, `muted` on a card or a sheet. */
  variant?: 'surface' | 'floating' | 'muted';
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  variant = 'surface',
  className = '',
}: ChipProps): ReactElement {
  const foreground = isSelected ? 'onAccent' : 'textPrimary';
  const idleClass = variant === 'muted' ? 'bg-surface-muted' : 'bg-surface';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70 ${className}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-2.5 py-1 ${isSelected ? 'bg-accent' : idleClass}`}
        style={variant === 'floating' ? FLOATING_SHADOW : undefined}
      >
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <AppText variant="captionStrong" color={foreground} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={foreground} />}
      </View>
    </Pressable>
  );
}
