import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, useIsLargeText } from '../../theme/layout';
import { DeletionPendingBanner } from '../settings/DeletionPendingBanner';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';

const STEP_INDEXES = [0, 1, 2];

interface StepLayoutProps {
  stepIndex: number;
  /** Drawn on the accent colour. Left out when the text is large and needs the height. */
  symbol: ReactNode;
  title: string;
  message?: string;
  children: ReactNode;
  buttons: ReactNode;
}

export function StepLayout({
  stepIndex,
  symbol,
  title,
  message,
  children,
  buttons,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const progressLabel = t('onboarding.progress', {
    step: stepIndex + 1,
    total: STEP_INDEXES.length,
  });

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-5 py-4">
        {!isLargeText && <DeletionPendingBanner className="mb-4" />}
        <View className="max-h-8 grow" />
        {!isLargeText && (
          <View
            aria-hidden
            className="mb-5 size-16 items-center justify-center rounded-card bg-accent"
          >
            {symbol}
          </View>
        )}
        <AppText role="heading" variant={isLargeText ? 'price' : 'title'}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" className="mt-2">
            {message}
          </AppText>
        )}
        <View className="mt-5 gap-4">
          {children}
          {isLargeText && <DeletionPendingBanner />}
        </View>
      </ScrollView>
      <View
        className="gap-1 px-5"
        style={{ paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }}
      >
        <View
          accessible
          role="img"
          aria-label={progressLabel}
          className="flex-row justify-center gap-1.5 py-3"
        >
          {STEP_INDEXES.map((index) => (
            <View
              key={index}
              className={`h-1.5 rounded-full ${index === stepIndex ? 'w-5 bg-accent' : 'w-1.5 bg-border'}`}
            />
          ))}
        </View>
        {buttons}
      </View>
    </Screen>
  );
}
