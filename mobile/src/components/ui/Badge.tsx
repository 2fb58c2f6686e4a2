import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { TONES, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-small px-2 py-0.5 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
