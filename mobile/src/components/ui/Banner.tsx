import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { TONES, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  className = '',
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-button px-3 py-2.5 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      <View className="pt-px">
        <Icon icon={icon} size={18} color={foreground} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-mb-2.5 min-h-11 justify-center self-start py-2.5 active:opacity-70"
          >
            <AppText variant="label" color={foreground} className="underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
