import Target from 'lucide-react-native/icons/target';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { FuelRule } from '../../utils/alertRules';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { formatEuros } from './describeRules';
import { ThresholdForm } from './ThresholdForm';

interface ThresholdRowProps {
  stationId: string;
  rule: FuelRule;
  currentPrice: number | null;
  onChange: (threshold: number | null) => void;
}

/** Shows the threshold, and edits it in a sheet, which stays above the keyboard. */
export function ThresholdRow({
  stationId,
  rule: { fuel, threshold },
  currentPrice,
  onChange,
}: ThresholdRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  const subtitle =
    currentPrice === null
      ? undefined
      : t('alerts.threshold.currentPrice', { price: formatEuros(currentPrice, t, formatter) });

  return (
    <>
      <ListRow
        icon={Target}
        label={t('alerts.threshold.label')}
        value={
          threshold === null ? t('alerts.threshold.none') : formatEuros(threshold, t, formatter)
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('alerts.threshold.title', { fuel: formatter.formatFuel(fuel) })}
        subtitle={subtitle}
      >
        <ThresholdForm
          draftKey={`threshold/${stationId}/${fuel}`}
          threshold={threshold}
          currentPrice={currentPrice}
          onSave={(nextThreshold) => {
            onChange(nextThreshold);
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
