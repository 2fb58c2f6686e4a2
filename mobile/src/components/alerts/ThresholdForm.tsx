import { MAX_PRICE, MIN_PRICE } from '@centilitre/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useDraft } from '../../store/draftsStore';
import { isThresholdMet, parseThreshold } from '../../utils/alertRules';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface ThresholdFormProps {
  draftKey: string;
  threshold: number | null;
  currentPrice: number | null;
  onSave: (threshold: number | null) => void;
}

export function ThresholdForm({
  draftKey,
  threshold,
  currentPrice,
  onSave,
}: ThresholdFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatAmount } = useFormatter();
  // A price is out of range while its first digits are typed, so errors wait for Save.
  const [showsErrors, setShowsErrors] = useState(false);
  const draft = useDraft(draftKey, threshold === null ? '' : formatPrice(threshold));
  const input = parseThreshold(draft.value);
  const bounds = { min: formatAmount(MIN_PRICE), max: formatAmount(MAX_PRICE) };
  const hintKey = isThresholdMet(input.threshold, currentPrice) ? 'alreadyMet' : 'hint';

  function saveThreshold(nextThreshold: number | null): void {
    onSave(nextThreshold);
    draft.clear();
  }

  function handleSubmit(): void {
    if (input.error) setShowsErrors(true);
    else saveThreshold(input.threshold);
  }

  return (
    <View className="gap-3">
      <TextField
        isInSheet
        label={t('alerts.threshold.field')}
        placeholder={currentPrice === null ? undefined : formatPrice(currentPrice)}
        suffix={t('common.priceUnit')}
        hint={t(`alerts.threshold.${hintKey}`)}
        error={showsErrors && input.error ? t(`alerts.threshold.${input.error}`, bounds) : null}
        value={draft.value}
        inputMode="decimal"
        onChangeText={draft.setValue}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('common.save')} onPress={handleSubmit} />
      {threshold !== null && (
        <Button
          label={t('alerts.threshold.remove')}
          variant="plain"
          onPress={() => saveThreshold(null)}
        />
      )}
    </View>
  );
}
