import type { FuelCode, Station } from '@centilitre/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeProvider';
import { useDraft } from '../../store/draftsStore';
import { enqueueReport, type ReportRefusal } from '../../store/reportsStore';
import { deliverReport } from '../../sync/reportQueue';
import {
  createReportDraft,
  parseReportDraft,
  type ReportDraft,
  type ReportDraftError,
} from '../../utils/reportDraft';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { showDeliveryToast } from './deliveryToast';
import { ReportFields } from './ReportFields';
import { ReportTypePicker } from './ReportTypePicker';

interface ReportFormProps {
  station: Station;
  fuel: FuelCode;
  onSubmitted: () => void;
}

export function ReportForm({ station, fuel, onSubmitted }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const edits = useDraft<Partial<ReportDraft>>(`report/${station.id}`, {});
  const [error, setError] = useState<ReportDraftError | null>(null);
  const [refusal, setRefusal] = useState<ReportRefusal | null>(null);
  // Stays on screen, unchanged, until the sheet has closed.
  const [submittedDraft, setSubmittedDraft] = useState<ReportDraft | null>(null);
  const draft = submittedDraft ?? { ...createReportDraft(station, fuel), ...edits.value };

  function handleChange(changes: Partial<ReportDraft>): void {
    if (submittedDraft) return;
    edits.setValue({ ...edits.value, ...changes });
    setError(null);
    setRefusal(null);
  }

  async function handleSubmit(): Promise<void> {
    const result = parseReportDraft(draft);
    if (result.error) return setError(result.error);

    setSubmittedDraft(draft);
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    const report = { id, stationId: station.id, createdAt, ...result.content };
    const nextRefusal = await enqueueReport(runtime, report);
    setRefusal(nextRefusal);
    if (nextRefusal) return setSubmittedDraft(null);

    edits.clear();
    const status = await deliverReport(runtime, id);
    onSubmitted();
    const action = { label: t('reports.view'), onPress: () => router.navigate('/reports') };
    showDeliveryToast(status, status === 'sent' ? undefined : action);
  }

  return (
    <View className="gap-4">
      <ReportTypePicker value={draft.type} onChange={(type) => handleChange({ type })} />
      <ReportFields station={station} draft={draft} error={error} onChange={handleChange} />
      {refusal && (
        <Banner
          icon={CircleAlert}
          title={t(`reports.refusals.${refusal}.title`)}
          message={t(`reports.refusals.${refusal}.message`)}
        />
      )}
      <View className="gap-3">
        <Button
          label={t('reports.send')}
          isLoading={submittedDraft !== null}
          onPress={handleSubmit}
        />
        <AppText variant="caption" color="textSecondary" className="text-center">
          {t('reports.purpose')}
        </AppText>
      </View>
    </View>
  );
}
