import { FONT_FAMILIES, PALETTES, RADII, SPACING_UNIT, TEXT_SIZES } from './tokens';

const POINTS_PER_REM = 16;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 32];

/** `surfaceMuted` is the variable `--surface-muted`, and the class `bg-surface-muted`. */
export function toCssVariableName(role: string): string {
  return `--${role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** Replaces Tailwind's default scales, so that lint rejects a class that is not a token. */
export function buildTailwindTheme(): Record<string, unknown> {
  const colorEntries = Object.keys(PALETTES.light)
    .map(toCssVariableName)
    .map((variableName) => [variableName.slice('--'.length), `var(${variableName})`]);

  return {
    colors: { transparent: 'transparent', ...Object.fromEntries(colorEntries) },
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * SPACING_UNIT}px`])),
    },
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    fontFamily: FONT_FAMILIES,
    fontWeight: {},
    fontSize: mapValues(TEXT_SIZES, ({ fontSize, lineHeight }) => [
      `${fontSize / POINTS_PER_REM}rem`,
      `${lineHeight / POINTS_PER_REM}rem`,
    ]),
  };
}
