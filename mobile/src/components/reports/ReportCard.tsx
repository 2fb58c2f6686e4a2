import { getStationTitle } from '@centilitre/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useNow } from '../../store/clockStore';
import { removeReport, restoreReport, type StoredReport } from '../../store/reportsStore';
import { useStation } from '../../store/snapshotStore';
import { resendReport } from '../../sync/reportQueue';
import { useIsLargeText } from '../../theme/layout';
import { openStation } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { showToast } from '../ui/toast';
import { showDeliveryToast } from './deliveryToast';
import { REPORT_TYPE_ICONS } from './reportTypeIcons';

const STATUS_BADGES = {
  queued: { tone: 'warning', icon: Clock },
  sent: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

function FailureActions({ stored }: { stored: StoredReport }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();

  function handleRemove(): void {
    removeReport(runtime, stored.report.id);
    showToast({
      message: t('reports.list.removed'),
      action: { label: t('common.undo'), onPress: () => restoreReport(runtime, stored) },
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('reports.list.remove')}
        variant="plain"
        onPress={handleRemove}
        className="grow"
      />
      {stored.failure !== 'duplicate' && (
        <Button
          label={t('reports.list.resend')}
          icon={RotateCw}
          variant="secondary"
          onPress={() => void resendReport(runtime, stored.report).then(showDeliveryToast)}
          className="grow"
        />
      )}
    </View>
  );
}

export function ReportCard({ stored }: { stored: StoredReport }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatFuel, formatPrice } = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { report, status, failure } = stored;
  const { stationId, type, fuel, observedPrice, note } = report;
  const station = useStation(stationId);

  const stationLabel = station
    ? `${getStationTitle(station)} · ${station.city}`
    : t('reports.list.unknownStation', { stationId });
  const details = [
    t(`reports.types.${type}`),
    fuel && formatFuel(fuel),
    observedPrice && `${formatPrice(observedPrice)}\u00a0${t('common.priceUnit')}`,
  ];
  const explanation =
    status === 'failed'
      ? t(`reports.list.failures.${failure ?? 'unavailable'}`)
      : t(failure ? 'reports.list.waitingForRetry' : 'reports.list.waitingForNetwork');

  return (
    <Card className="gap-3 p-4">
      <Pressable
        role="button"
        onPress={() => openStation(stationId, fuel ?? undefined)}
        className="flex-row gap-3 active:opacity-70"
      >
        {!isLargeText && (
          <View className="size-10 items-center justify-center rounded-button bg-accent-container">
            <Icon icon={REPORT_TYPE_ICONS[type]} color="accent" />
          </View>
        )}
        <View className="flex-1">
          <AppText variant="bodyStrong">{details.filter(Boolean).join(' · ')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {stationLabel}
          </AppText>
          {note ? (
            <AppText variant="detail" className="mt-1">
              {note}
            </AppText>
          ) : null}
          <View className="mt-2 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge label={t(`reports.statuses.${status}`)} {...STATUS_BADGES[status]} />
            <AppText variant="caption" color="textSecondary">
              {formatAge(Date.parse(report.createdAt), now)}
            </AppText>
          </View>
        </View>
      </Pressable>
      {status !== 'sent' && (
        <>
          <Divider />
          <AppText variant="caption" color="textSecondary">
            {explanation}
          </AppText>
        </>
      )}
      {status === 'failed' && <FailureActions stored={stored} />}
    </Card>
  );
}
