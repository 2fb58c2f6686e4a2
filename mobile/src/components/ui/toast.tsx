import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useTabContentInset } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SLIDE_DURATION_MS = 200;
const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

const TONE_ICONS = { success: CircleCheck, accent: Info, danger: CircleAlert };

interface ToastContent {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

function ToastCard({ message, tone = 'success', action }: ToastContent): ReactElement {
  // In the dark theme a shadow does not separate the toast from the cards beneath it.
  const backgroundClass = useTheme().scheme === 'dark' ? 'bg-surface-muted' : 'bg-surface';
  return (
    <View className="w-full px-4">
      <View
        className={`min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 rounded-card border border-border px-4 py-1 ${backgroundClass}`}
        style={FLOATING_SHADOW}
      >
        <Icon icon={TONE_ICONS[tone]} color={tone} />
        <AppText variant="detail" className="min-w-[50%] flex-1 py-2">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
            className="min-h-11 min-w-11 justify-center active:opacity-70"
          >
            <AppText variant="label" color="accent">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader would find it.
  card: ({ props, isVisible }) => (isVisible ? <ToastCard {...(props as ToastContent)} /> : null),
};

export function ToastHost(): ReactElement {
  const bottomOffset = useTabContentInset();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
