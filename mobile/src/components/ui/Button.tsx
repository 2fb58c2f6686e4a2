import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import type { ColorRole } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', foreground: 'onAccent' },
  secondary: { backgroundClass: 'bg-accent-container', foreground: 'accent' },
  plain: { backgroundClass: 'bg-transparent', foreground: 'accent' },
  danger: { backgroundClass: 'bg-danger-container', foreground: 'danger' },
} satisfies Record<string, { backgroundClass: string; foreground: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundClass, foreground } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-70 ${backgroundClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
