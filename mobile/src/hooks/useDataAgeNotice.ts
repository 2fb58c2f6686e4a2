import { getDataAge } from '@centilitre/domain';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useNow } from '../store/clockStore';
import { useSnapshot, useSyncFailure } from '../store/snapshotStore';
import { useFormatter } from './useFormatter';

interface DataAgeNotice {
  text: string;
  icon: LucideIcon;
  isWarning: boolean;
}

/** "Prices from 14:20", or its offline or frozen-feed variant. Null without a snapshot. */
export function useDataAgeNotice(): DataAgeNotice | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const snapshot = useSnapshot();
  const failure = useSyncFailure();
  const now = useNow();
  if (!snapshot) return null;

  const { pricesFrom, isFeedFrozen } = getDataAge(snapshot);
  const from = formatInstant('from', pricesFrom, now);
  if (failure)
    return { text: t('common.dataAge.offline', { from }), icon: WifiOff, isWarning: true };
  if (isFeedFrozen) {
    return { text: t('common.dataAge.frozen', { from }), icon: TriangleAlert, isWarning: true };
  }
  return { text: t('common.dataAge.current', { from }), icon: Clock, isWarning: false };
}
