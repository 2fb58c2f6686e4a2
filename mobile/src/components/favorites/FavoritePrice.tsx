import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../theme/layout';
import { PriceText } from '../prices/PriceText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import type { StatusDisplay } from './describeStatus';

export function FavoritePrice({ price, badge, note }: StatusDisplay): ReactElement {
  const noteColor = note?.color ?? 'textSecondary';
  return (
    <View className={useIsLargeText() ? 'items-start' : 'items-end'}>
      {price && (
        <PriceText
          euros={price.euros}
          variant="heading"
          color={price.isDimmed ? 'textSecondary' : 'textPrimary'}
          hasUnit={false}
        />
      )}
      {badge && <Badge {...badge} />}
      {note && (
        <View className="flex-row items-center gap-0.5">
          {note.icon && <Icon icon={note.icon} size={13} color={noteColor} />}
          <AppText variant="captionStrong" color={noteColor} isTabular>
            {note.text}
          </AppText>
        </View>
      )}
    </View>
  );
}
