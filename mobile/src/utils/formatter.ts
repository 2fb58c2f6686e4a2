import 'dayjs/locale/fr';

import {
  addDays,
  DAY_MS,
  findNextOpeningChange,
  formatDecimal,
  formatPrice,
  FUEL_NAMES,
  getOpeningState,
  HOUR_MS,
  isClosureActive,
  MINUTE_MS,
  toParisDate,
  toParisTime,
  type Closure,
  type FuelCode,
  type IsoDate,
  type Locale,
  type Station,
} from '@centilitre/domain';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** Display text for values. Dates and times are in Paris time. */
export interface Formatter {
  locale: Locale;
  /** `1,789` */
  formatPrice: (euros: number) => string;
  /** `7,60 €` */
  formatAmount: (euros: number) => string;
  /** `9 813` */
  formatCount: (count: number) => string;
  formatFuel: (fuel: FuelCode) => string;
  /** `850 m`, `2,4 km`, `128 km` */
  formatDistance: (distanceKm: number) => string;
  /** `il y a 2 h`; never negative. */
  formatAge: (instant: number, now: number) => string;
  /** `12 déc.` with the year when it is not the current one. */
  formatDate: (date: IsoDate, now: number) => string;
  /** Formats with a dayjs pattern, such as `dddd`. */
  formatDatePattern: (date: IsoDate, pattern: string) => string;
  /** `de 14:20`, `d’hier, 18:05`, `depuis le 12 déc.`: French inflects the preposition. */
  formatInstant: (preposition: 'from' | 'since', instant: number, now: number) => string;
  /** `Fermée jusqu’au 12 déc.` */
  formatClosure: (closure: Closure, now: number) => string;
  /** `Pompe 24h/24`, `Ferme à 21:00`, `Ouvre demain à 07:00`, or the active closure. */
  formatOpening: (station: Station, now: number) => string;
}

export function createFormatter(t: TFunction, locale: Locale): Formatter {
  const formatDatePattern: Formatter['formatDatePattern'] = (date, pattern) => {
    const text = dayjs(date).locale(locale).format(pattern);
    return locale === 'fr' && pattern.startsWith('D ') ? text.replace(/^1 /, '1er ') : text;
  };

  const formatDate: Formatter['formatDate'] = (date, now) => {
    const isCurrentYear = date.slice(0, 4) === toParisDate(now).slice(0, 4);
    return formatDatePattern(date, isCurrentYear ? 'D MMM' : 'D MMM YYYY');
  };

  const formatClosure: Formatter['formatClosure'] = ({ kind, start, end }, now) => {
    if (kind === 'permanent') return t('common.closure.permanent');
    return end === null
      ? t('common.closure.since', { date: formatDate(start, now) })
      : t('common.closure.until', { date: formatDate(end, now) });
  };

  return {
    locale,
    formatDate,
    formatDatePattern,
    formatClosure,
    formatPrice: (euros) => formatPrice(euros, locale),
    formatAmount: (euros) => t('common.amount', { amount: formatDecimal(euros, 2, locale) }),
    formatCount: (count) =>
      String(count).replace(/\B(?=(\d{3})+$)/g, locale === 'fr' ? '\u00a0' : ','),
    formatFuel: (fuel) => FUEL_NAMES[locale][fuel],

    formatDistance(distanceKm) {
      const roundedMetres = Math.round(distanceKm * 100) * 10;
      if (roundedMetres < 1000) return `${roundedMetres}\u00a0m`;
      return `${formatDecimal(distanceKm, distanceKm < 99.95 ? 1 : 0, locale)}\u00a0km`;
    },

    formatAge(instant, now) {
      const ageMs = now - instant;
      if (ageMs < MINUTE_MS) return t('common.age.now');
      if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
    },

    formatInstant(preposition, instant, now) {
      const { date, time } = toParisTime(instant);
      const today = toParisDate(now);
      if (date === today) return t(`common.${preposition}.today`, { time });
      if (date === addDays(today, -1)) return t(`common.${preposition}.yesterday`, { time });
      return t(`common.${preposition}.earlier`, { date: formatDate(date, now), time });
    },

    formatOpening(station, now) {
      const parisTime = toParisTime(now);
      if (station.closure && isClosureActive(station.closure, parisTime.date)) {
        return formatClosure(station.closure, now);
      }
      if (station.is24h) return t('common.opening.pump24h');

      const state = getOpeningState(station, parisTime);
      const change = findNextOpeningChange(station, parisTime);
      if (state === 'unknown' || change === null) return t(`common.opening.${state}`);

      const { dayOffset, time } = change;
      const day = formatDatePattern(addDays(parisTime.date, dayOffset), 'dddd');
      if (state === 'open') {
        const isWithin24Hours = dayOffset === 0 || (dayOffset === 1 && time <= parisTime.time);
        if (!isWithin24Hours) return t('common.opening.closesOnDay', { day, time });
        return time === '00:00'
          ? t('common.opening.closesAtMidnight')
          : t('common.opening.closesAt', { time });
      }
      if (dayOffset === 0) return t('common.opening.opensAt', { time });
      if (dayOffset === 1) return t('common.opening.opensTomorrow', { time });
      return t('common.opening.opensOnDay', { day, time });
    },
  };
}
