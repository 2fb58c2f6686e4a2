import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { openAlertSettings } from '../../hooks/useAlertActions';
import { useFormatter } from '../../hooks/useFormatter';
import { isWatched, type Favorite } from '../../store/favoritesStore';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { summarizeRules } from './describeRules';
import { useAlertBlocker } from './useAlertBlocker';

interface AlertSummaryRowProps {
  favorite: Favorite;
  /** Names the favorite for screen readers. */
  title: string;
  isDisabled: boolean;
}

/** The alert line of a favorite's card. Opens its alert settings. */
export function AlertSummaryRow({
  favorite,
  title,
  isDisabled,
}: AlertSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isBlocked = useAlertBlocker() !== null;
  const isActive = isWatched(favorite) && !isBlocked;
  const summary =
    isWatched(favorite) && isBlocked
      ? t('alerts.summary.paused')
      : summarizeRules(favorite.rules, t, formatter);

  return (
    <Pressable
      role="button"
      aria-label={t('alerts.openFor', { name: title, summary })}
      disabled={isDisabled}
      onPress={() => openAlertSettings(favorite.stationId)}
      className="min-h-11 flex-1 flex-row items-center gap-1.5 py-1 pl-3 active:opacity-70"
    >
      <Icon
        icon={isActive ? BellRing : BellOff}
        size={16}
        color={isActive ? 'accent' : 'textSecondary'}
      />
      <AppText variant="caption" color="textSecondary" className="shrink">
        {summary}
      </AppText>
      <Icon icon={ChevronRight} size={14} />
    </Pressable>
  );
}
