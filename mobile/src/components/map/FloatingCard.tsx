import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { FLOATING_SHADOW } from '../../theme/tokens';

const MAX_HEIGHT_RATIO = 0.44;

interface FloatingCardProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Scrolls when large text would make the card cover the map. */
  children?: ReactNode;
}

export function FloatingCard({ header, footer, children }: FloatingCardProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <View className="gap-2 rounded-card bg-surface p-3" style={{ ...FLOATING_SHADOW, maxHeight }}>
      {header}
      {children ? (
        <ScrollView alwaysBounceVertical={false} persistentScrollbar className="grow-0">
          {children}
        </ScrollView>
      ) : null}
      {footer}
    </View>
  );
}
