import { DAY_MS, HOUR_MS } from '@centilitre/domain';

import { buildStation, buildWeeklyHours, FIXTURE_NOW } from '../../../dev/fixtures/stations';
import { i18n, pickLocale } from '../../src/i18n/i18n';
import { buildTranslation } from '../../src/i18n/translations';
import { MONOGRAM_COLORS, MONOGRAM_TEXT_COLOR } from '../../src/theme/brandStyles';
import { PALETTES, PIN_COLORS, TONES } from '../../src/theme/tokens';
import { createFormatter } from '../../src/utils/formatter';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(colorPairs) {
  return colorPairs.filter((pair) => {
    const [darker, lighter] = pair.map(computeLuminance).sort((first, second) => first - second);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
}

describe('contrast', () => {
  const textRoles = ['textPrimary', 'textSecondary', 'accent', 'success', 'warning', 'danger'];
  const surfaceRoles = ['background', 'surface', 'surfaceMuted', 'surfaceSelected'];
  const rolePairs = [
    ['onAccent', 'accent'],
    ...textRoles.flatMap((text) => surfaceRoles.map((surface) => [text, surface])),
    ...Object.values(TONES).flatMap(({ foreground, background }) => [
      [foreground, background],
      ['textPrimary', background],
    ]),
  ];

  test.each(['light', 'dark'])('%s text is at least 4.5:1', (scheme) => {
    const colorPairs = rolePairs.map((pair) => pair.map((role) => PALETTES[scheme][role]));
    expect(listLowContrastPairs(colorPairs)).toEqual([]);
  });

  test('pin text is at least 4.5:1', () => {
    expect(listLowContrastPairs(Object.values(PIN_COLORS).map(Object.values))).toEqual([]);
  });

  test('monogram text is at least 4.5:1', () => {
    const colorPairs = Object.values(MONOGRAM_COLORS).map((color) => [color, MONOGRAM_TEXT_COLOR]);
    expect(listLowContrastPairs(colorPairs)).toEqual([]);
  });
});

describe('translations', () => {
  function listKeyPaths(messages, prefix = '') {
    return Object.entries(messages).flatMap(([key, value]) =>
      typeof value === 'string' ? prefix + key : listKeyPaths(value, `${prefix}${key}.`),
    );
  }

  test('French and English have the same keys', () => {
    expect(listKeyPaths(buildTranslation('en')).sort()).toEqual(
      listKeyPaths(buildTranslation('fr')).sort(),
    );
  });

  test.each([
    [['de', 'fr', 'en'], 'fr'],
    [['de'], 'en'],
  ])('the phone languages %j give %s', (languageCodes, expectedLocale) => {
    expect(pickLocale(languageCodes.map((languageCode) => ({ languageCode })))).toBe(
      expectedLocale,
    );
  });
});

describe('French formatting', () => {
  const formatter = createFormatter(i18n.getFixedT('fr'), 'fr');

  test.each([
    [0.854, '850\u00a0m'],
    [0.999, '1,0\u00a0km'],
    [128.4, '128\u00a0km'],
  ])('%f km reads %s', (distanceKm, expectedText) => {
    expect(formatter.formatDistance(distanceKm)).toBe(expectedText);
  });

  test('an age is never negative', () => {
    expect(formatter.formatAge(FIXTURE_NOW + HOUR_MS, FIXTURE_NOW)).toBe('à l’instant');
  });

  test.each([
    [0, 'de 14:20'],
    [1, 'd’hier, 14:20'],
    [2, 'du 12 oct., 14:20'],
    [13, 'du 1er oct., 14:20'],
    [365, 'du 14 oct. 2025, 14:20'],
  ])('an instant %i days ago reads "%s"', (dayCount, expectedText) => {
    expect(formatter.formatInstant('from', FIXTURE_NOW - dayCount * DAY_MS, FIXTURE_NOW)).toBe(
      expectedText,
    );
  });

  test.each([
    ['08:00-21:00', 'Ferme à 21:00'],
    ['08:00-24:00', 'Ferme à minuit'],
    ['06:00-02:00', 'Ferme à 02:00'],
    ['15:00-19:00', 'Ouvre à 15:00'],
    ['07:00-12:00', 'Ouvre demain à 07:00'],
  ])('at 14:20, the hours %s read "%s"', (range, expectedText) => {
    const station = buildStation({ is24h: false, hours: buildWeeklyHours(range) });
    expect(formatter.formatOpening(station, FIXTURE_NOW)).toBe(expectedText);
  });
});
