import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { TONES, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: StatusMessageProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-live="polite" className="items-center gap-2 px-4 py-8">
      <View
        className="mb-2 size-16 items-center justify-center rounded-sheet"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon icon={icon} size={30} color={foreground} />
      </View>
      <AppText role="heading" variant="price" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="textSecondary" className="text-center">
          {message}
        </AppText>
      )}
      {children ? <View className="mt-3 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}
