import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { FloatingCard } from './FloatingCard';

interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'> | null;
}

/** Takes the card's position when there is no station to present. */
export function NoticeCard({ icon, title, message, action }: NoticeCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <FloatingCard footer={action && <Button variant="secondary" {...action} />}>
      <View aria-live="polite" className="flex-row items-center gap-3 py-1">
        {!isLargeText && (
          <View className="size-10 items-center justify-center rounded-button bg-surface-muted">
            <Icon icon={icon} />
          </View>
        )}
        <View className="flex-1">
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
    </FloatingCard>
  );
}
