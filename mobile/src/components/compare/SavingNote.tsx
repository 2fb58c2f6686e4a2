import {
  estimateSaving,
  formatDecimal,
  getStationTitle,
  type Comparison,
} from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { usePreference } from '../../store/preferencesStore';
import { AppText } from '../ui/AppText';

/** What a fill at the cheapest station saves against the nearest one. */
export function SavingNote({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDistance, locale } = useFormatter();
  const fillVolumeLitres = usePreference('fillVolumeLitres');
  const consumptionPer100Km = usePreference('consumptionPer100Km');
  const saving = estimateSaving(comparison, { fillVolumeLitres, consumptionPer100Km });

  if (saving === null) {
    return <AppText variant="captionStrong">{t('compare.saving.alsoNearest')}</AppText>;
  }

  const { netSaving, nearest } = saving;
  const outcomeWithoutGain = netSaving < 0 ? 'loss' : 'even';
  const outcome = netSaving > 0 ? 'gain' : outcomeWithoutGain;
  const values = {
    amount: formatAmount(Math.abs(netSaving)),
    litres: formatDecimal(fillVolumeLitres, Number.isInteger(fillVolumeLitres) ? 0 : 1, locale),
    nearest: getStationTitle(nearest.station),
    distance: formatDistance(nearest.distanceKm),
  };
  return (
    <AppText variant="caption" color="textSecondary">
      <AppText variant="captionStrong" color={outcome === 'gain' ? 'textPrimary' : 'warning'}>
        {t(`compare.saving.${outcome}`, values)}
      </AppText>{' '}
      {t(`compare.saving.${outcome}Detail`, values)}
    </AppText>
  );
}
