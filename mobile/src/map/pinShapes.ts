/** The pin images' geometry, in points. scripts/drawPinImages.ts draws them from these values. */

export const PIN_SIZES = {
  pillWidth: 58,
  widePillWidth: 92,
  pillHeight: 28,
  tailHeight: 6,
  discDiameter: 50,
  starDiameter: 22,
  /** The transparent border that holds the shadow. */
  shadowMargin: 5,
};

/** The longest label that fits `pillWidth`. */
export const MAX_PILL_LABEL_LENGTH = 6;
