import {
  countCharacters,
  MAX_NOTE_LENGTH,
  MAX_PRICE,
  MIN_PRICE,
  type FuelCode,
  type Station,
} from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import {
  listReportableFuels,
  type ReportDraft,
  type ReportDraftError,
} from '../../utils/reportDraft';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';

interface FuelChoiceProps<Fuel> {
  fuels: readonly Fuel[];
  value: Fuel;
  onChange: (fuel: Fuel) => void;
}

function FuelChoice<Fuel extends FuelCode | null>({
  fuels,
  value,
  onChange,
}: FuelChoiceProps<Fuel>): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  return (
    <View className="-mb-1 gap-0.5">
      <AppText aria-hidden variant="captionStrong" color="textSecondary">
        {t('common.fuel')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('common.fuel')}
        className="flex-row flex-wrap gap-x-1.5"
      >
        {fuels.map((fuel) => (
          <Chip
            key={fuel ?? 'all'}
            label={fuel === null ? t('reports.allFuels') : formatFuel(fuel)}
            variant="muted"
            isSelected={fuel === value}
            onPress={() => onChange(fuel)}
          />
        ))}
      </View>
    </View>
  );
}

interface ReportFieldsProps {
  station: Station;
  draft: ReportDraft;
  error: ReportDraftError | null;
  onChange: (changes: Partial<ReportDraft>) => void;
}

function PriceFields({ station, draft, error, onChange }: ReportFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatAmount } = useFormatter();
  const fuelPrice = station.prices[draft.priceFuel];
  const listedPrice = fuelPrice?.outOfStock ? null : fuelPrice?.price;
  const bounds = { min: formatAmount(MIN_PRICE), max: formatAmount(MAX_PRICE) };
  return (
    <>
      <FuelChoice
        fuels={listReportableFuels(station)}
        value={draft.priceFuel}
        onChange={(priceFuel) => onChange({ priceFuel })}
      />
      <TextField
        isInSheet
        label={t('reports.observedPrice')}
        suffix={t('common.priceUnit')}
        keyboardType="decimal-pad"
        value={draft.priceText}
        onChangeText={(priceText) => onChange({ priceText })}
        hint={
          listedPrice ? t('reports.listedPrice', { price: formatPrice(listedPrice) }) : undefined
        }
        error={error && t(`reports.errors.${error}`, bounds)}
      />
    </>
  );
}

function NoteFields({ station, draft, error, onChange }: ReportFieldsProps): ReactElement {
  const { t } = useTranslation();
  const lengths = { length: countCharacters(draft.note.trim()), max: MAX_NOTE_LENGTH };
  const isTooLong = lengths.length > MAX_NOTE_LENGTH;
  return (
    <>
      {draft.type === 'out_of_stock' && (
        <FuelChoice
          fuels={[...listReportableFuels(station), null]}
          value={draft.shortageFuel}
          onChange={(shortageFuel) => onChange({ shortageFuel })}
        />
      )}
      {/* No maxLength: it would cut pasted text silently, and counts an emoji twice. */}
      <TextField
        isInSheet
        multiline
        label={t('reports.note')}
        placeholder={t('reports.notePlaceholder')}
        value={draft.note}
        onChangeText={(note) => onChange({ note })}
        hint={t('reports.noteLength', lengths)}
        error={
          isTooLong ? t('reports.errors.noteLength', lengths) : error && t('reports.errors.note')
        }
      />
    </>
  );
}

/** The fields of the draft's report type. */
export function ReportFields(props: ReportFieldsProps): ReactElement {
  return props.draft.type === 'wrong_price' ? (
    <PriceFields {...props} />
  ) : (
    <NoteFields {...props} />
  );
}
