import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADII } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const REMOVAL_DISTANCE = 120;
const SLIDE_SPRING = { mass: 0.5, stiffness: 700, damping: 40, overshootClamping: true };

function RemovalBackground(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-1 items-end justify-center rounded-card bg-danger-container px-6"
    >
      <View className="items-center gap-1">
        <Icon icon={Trash} size={22} color="danger" />
        <AppText variant="captionStrong" color="danger">
          {t('favorites.removeShort')}
        </AppText>
      </View>
    </View>
  );
}

interface SwipeToRemoveProps {
  onRemove: () => void;
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

/** A swipe to the left slides `children` out, then calls `onRemove`. */
export function SwipeToRemove({
  onRemove,
  onSwipingChange,
  children,
}: SwipeToRemoveProps): ReactElement {
  return (
    <ReanimatedSwipeable
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      animationOptions={SLIDE_SPRING}
      containerStyle={{ borderRadius: RADII.card }}
      renderRightActions={() => <RemovalBackground />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={onRemove}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
