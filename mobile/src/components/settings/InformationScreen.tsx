import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/layout';
import { BackBar, Screen, ScreenTitle } from '../ui/Screen';

interface InformationScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The layout of a page of text that Settings opens. */
export function InformationScreen({
  title,
  subtitle,
  children,
}: InformationScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <BackBar />
      <ScrollView>
        <View className="px-4" style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
          <ScreenTitle title={title} subtitle={subtitle} />
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
