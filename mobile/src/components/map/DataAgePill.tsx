import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useDataAgeNotice } from '../../hooks/useDataAgeNotice';
import { useRuntime, useStoreState } from '../../runtime/RuntimeProvider';
import { snapshotStore } from '../../store/snapshotStore';
import { syncSnapshot } from '../../sync/snapshotSync';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ICON_SIZE = 14;
const SPINNER_STYLE = { width: ICON_SIZE, height: ICON_SIZE, transform: [{ scale: 0.7 }] };

/** The time of the prices, or the offline badge. A map has no pull-to-refresh, so a press does it. */
export function DataAgePill(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const notice = useDataAgeNotice();
  const isDownloading = useStoreState(snapshotStore, (state) => state.isDownloading);
  if (!notice) return null;

  const color = notice.isWarning ? 'warning' : 'textSecondary';
  return (
    <Pressable
      role="button"
      aria-live="polite"
      aria-busy={isDownloading}
      accessibilityHint={t('common.dataAge.refreshHint')}
      onPress={() => syncSnapshot(runtime)}
      className="-mb-3 min-h-11 max-w-full self-center px-4 pt-1 active:opacity-70"
    >
      <View
        className={`flex-row items-center gap-1.5 rounded-card px-3 py-1 ${notice.isWarning ? 'bg-warning-container' : 'bg-surface'}`}
        style={FLOATING_SHADOW}
      >
        {isDownloading ? (
          <ActivityIndicator size="small" color={colors[color]} style={SPINNER_STYLE} />
        ) : (
          <Icon icon={notice.icon} size={ICON_SIZE} color={color} />
        )}
        <AppText variant="captionStrong" color={color} className="shrink">
          {notice.text}
        </AppText>
      </View>
    </Pressable>
  );
}
