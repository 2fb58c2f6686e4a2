import {
  FUEL_CODES,
  noteSchema,
  parsePriceInput,
  priceSchema,
  type FuelCode,
  type Report,
  type ReportType,
  type Station,
} from '@centilitre/domain';

/** The report form, as typed. It keeps the fields that its current `type` does not use. */
export interface ReportDraft {
  type: ReportType;
  priceFuel: FuelCode;
  /** Null when the shortage names no fuel. */
  shortageFuel: FuelCode | null;
  priceText: string;
  note: string;
}

export type ReportDraftError = 'priceFormat' | 'priceRange' | 'note';

type ReportContent = Pick<Report, 'type' | 'fuel' | 'observedPrice' | 'note'>;

type DraftResult = { content: ReportContent; error?: never } | { error: ReportDraftError };

/** The fuels that the station sells, or all of them when none is known. */
export function listReportableFuels(station: Station): readonly FuelCode[] {
  const soldFuels = FUEL_CODES.filter((fuel) => station.prices[fuel]);
  return soldFuels.length > 0 ? soldFuels : FUEL_CODES;
}

export function createReportDraft(station: Station, currentFuel: FuelCode): ReportDraft {
  const fuels = listReportableFuels(station);
  const fuel = fuels.includes(currentFuel) ? currentFuel : (fuels[0] ?? currentFuel);
  return { type: 'wrong_price', priceFuel: fuel, shortageFuel: fuel, priceText: '', note: '' };
}

function parseWrongPriceDraft({ type, priceFuel: fuel, priceText }: ReportDraft): DraftResult {
  if (priceText.trim() === '') return { content: { type, fuel } };
  const observedPrice = parsePriceInput(priceText);
  if (observedPrice === null) return { error: 'priceFormat' };
  if (!priceSchema.safeParse(observedPrice).success) return { error: 'priceRange' };
  return { content: { type, fuel, observedPrice } };
}

export function parseReportDraft(draft: ReportDraft): DraftResult {
  const { type } = draft;
  if (type === 'wrong_price') return parseWrongPriceDraft(draft);

  const note = draft.note.trim() || null;
  if (note !== null && !noteSchema.safeParse(note).success) return { error: 'note' };
  return { content: { type, fuel: type === 'out_of_stock' ? draft.shortageFuel : null, note } };
}
