/** The inclusive range of each numeric preference that the saving estimate uses. */
export const VEHICLE_SETTING_RANGES = {
  fillVolumeLitres: { min: 1, max: 200 },
  consumptionPer100Km: { min: 1, max: 40 },
};

export type VehicleSetting = keyof typeof VEHICLE_SETTING_RANGES;

const QUANTITY_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:l(?:itres?)?(?:\s*\/\s*100\s*(?:km)?)?)?$/i;

/** Parses `6,5`, `6.5` or `50 L`. Returns null for other text and for a value out of range. */
export function parseVehicleSetting(setting: VehicleSetting, text: string): number | null {
  const digits = QUANTITY_PATTERN.exec(text.trim())?.[1];
  if (digits === undefined) return null;
  const value = Number(digits.replace(',', '.'));
  const { min, max } = VEHICLE_SETTING_RANGES[setting];
  return value >= min && value <= max ? value : null;
}
