import { defineMessages } from '../defineMessages';

export const statisticsMessages = defineMessages({
  fr: {
    subtitle: 'Moyenne nationale du {{date}}',
    subtitleWithoutDate: 'Moyenne nationale des prix',
    subject: 'Moyenne nationale {{fuel}}',
    stationCount_one: '{{countText}}\u00a0station',
    stationCount_other: '{{countText}}\u00a0stations',
    noAverage: 'pas de moyenne ce jour-là',
    availableSince: 'Données disponibles depuis le {{date}}.',
    allFuels: 'Tous les carburants',
    allFuelsWithChange: 'Tous les carburants · évolution sur 7\u00a0jours',
    method:
      'Moyenne des prix officiels de moins de 7\u00a0jours, en €/L, hors ruptures et erreurs de saisie.',
    cached: 'Hors ligne — tendances {{from}}',
    emptyTitle: 'Pas encore de tendances',
    emptyMessage: 'Les moyennes apparaîtront dès les premiers prix relevés.',
    unavailableTitle: 'Tendances indisponibles',
    offlineMessage:
      'Il faut du réseau pour les télécharger. Elles resteront ensuite disponibles hors ligne.',
    change: {
      badge: '{{change}} en 7\u00a0jours',
      stable: 'stable',
      unknown: 'Évolution inconnue',
      down: 'en baisse de {{amount}} euro en 7 jours',
      up: 'en hausse de {{amount}} euro en 7 jours',
      unchanged: 'stable sur 7 jours',
    },
    range: {
      label: 'Période',
      days: '{{count}}\u00a0jours',
      shortDays: '{{count}}\u00a0j',
      year: '1\u00a0an',
    },
    chart: {
      today: 'Auj.',
      noPrice: 'pas de prix',
      minimum: 'Min.',
      average: 'Moyenne',
      maximum: 'Max.',
      summary_one: '{{subject}}\u00a0: {{lastPrice}} euros le litre le {{lastDate}}.',
      summary_other:
        '{{subject}}\u00a0: de {{firstPrice}} euros le litre le {{firstDate}} à {{lastPrice}} le {{lastDate}}. Minimum {{minimum}}, moyenne {{average}}, maximum {{maximum}}.',
    },
  },
  en: {
    subtitle: 'National average on {{date}}',
    subtitleWithoutDate: 'National average prices',
    subject: 'National average for {{fuel}}',
    stationCount_one: '{{countText}}\u00a0station',
    stationCount_other: '{{countText}}\u00a0stations',
    noAverage: 'no average that day',
    availableSince: 'Averages are available from {{date}}.',
    allFuels: 'All fuels',
    allFuelsWithChange: 'All fuels · change over 7\u00a0days',
    method:
      'The mean of official prices under 7\u00a0days old, in €/L, without shortages and typing errors.',
    cached: 'Offline — statistics {{from}}',
    emptyTitle: 'No statistics yet',
    emptyMessage: 'Averages will appear as soon as the first prices are recorded.',
    unavailableTitle: 'Statistics unavailable',
    offlineMessage: 'Connect to view them. After that, they stay available offline.',
    change: {
      badge: '{{change}} in 7\u00a0days',
      stable: 'steady',
      unknown: 'No 7-day change yet',
      down: 'down {{amount}} euros in 7 days',
      up: 'up {{amount}} euros in 7 days',
      unchanged: 'unchanged in 7 days',
    },
    range: {
      label: 'Period',
      days: '{{count}}\u00a0days',
      shortDays: '{{count}}\u00a0d',
      year: '1\u00a0year',
    },
    chart: {
      today: 'Today',
      noPrice: 'no price',
      minimum: 'Min.',
      average: 'Average',
      maximum: 'Max.',
      summary_one: '{{subject}}: {{lastPrice}} euros per litre on {{lastDate}}.',
      summary_other:
        '{{subject}}: from {{firstPrice}} euros per litre on {{firstDate}} to {{lastPrice}} on {{lastDate}}. Minimum {{minimum}}, average {{average}}, maximum {{maximum}}.',
    },
  },
});
