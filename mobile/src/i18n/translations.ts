import type { Locale } from '@centilitre/domain';

import { alertsMessages } from './messages/alerts';
import { commonMessages } from './messages/common';
import { compareMessages } from './messages/compare';
import { directionsMessages } from './messages/directions';
import { favoritesMessages } from './messages/favorites';
import { filtersMessages } from './messages/filters';
import { mapMessages } from './messages/map';
import { onboardingMessages } from './messages/onboarding';
import { reportsMessages } from './messages/reports';
import { searchMessages } from './messages/search';
import { settingsMessages } from './messages/settings';
import { stationMessages } from './messages/station';
import { statisticsMessages } from './messages/statistics';

const MESSAGES_BY_FEATURE = {
  alerts: alertsMessages,
  common: commonMessages,
  compare: compareMessages,
  directions: directionsMessages,
  favorites: favoritesMessages,
  filters: filtersMessages,
  map: mapMessages,
  onboarding: onboardingMessages,
  reports: reportsMessages,
  search: searchMessages,
  settings: settingsMessages,
  station: stationMessages,
  statistics: statisticsMessages,
};

export type Translation = {
  [Feature in keyof typeof MESSAGES_BY_FEATURE]: (typeof MESSAGES_BY_FEATURE)[Feature]['fr'];
};

export function buildTranslation(locale: Locale): Translation {
  const entries = Object.entries(MESSAGES_BY_FEATURE).map(([feature, messages]) => [
    feature,
    messages[locale],
  ]);
  return Object.fromEntries(entries) as Translation;
}
