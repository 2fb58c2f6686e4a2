import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../../theme/layout';
import { navigateBack } from '../../utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The page background, with its content clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the title's line. */
  children?: ReactNode;
}

/** The large title. It goes inside the scrolling content, which supplies the side margins. */
export function ScreenTitle({ title, subtitle, children }: ScreenTitleProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="py-3">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" variant={isLargeText ? 'heading' : 'title'} className="shrink">
          {title}
        </AppText>
        <View className="flex-row gap-2">{children}</View>
      </View>
      {subtitle !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

/** The top bar of a stacked screen: a back button, then `children` at the far end. */
export function BackBar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between px-4 py-2">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}
