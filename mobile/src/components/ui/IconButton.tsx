import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, type ColorRole } from '../../theme/tokens';
import { Icon } from './Icon';

const BACKGROUND_CLASSES = {
  surface: 'bg-surface',
  floating: 'bg-surface',
  muted: 'bg-surface-muted',
  plain: 'bg-transparent',
};

export interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_CLASSES;
  color?: ColorRole;
  isFilled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = 'textPrimary',
  isFilled,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      className={`size-11 items-center justify-center rounded-full active:opacity-70 ${BACKGROUND_CLASSES[variant]}`}
      style={variant === 'floating' ? FLOATING_SHADOW : undefined}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={colors[color]} />
      ) : (
        <Icon icon={icon} size={21} color={color} isFilled={isFilled} />
      )}
    </Pressable>
  );
}
