import { defineMessages } from '../defineMessages';
import { privacyMessages } from './settingsPrivacy';
import { sourcesMessages } from './settingsSources';

export const settingsMessages = defineMessages({
  fr: {
    groups: {
      prices: 'Prix et alertes',
      vehicle: 'Mon véhicule',
      display: 'Affichage',
      data: 'Données',
    },
    preferredFuel: 'Carburant préféré',
    combinedFuels: {
      label: 'SP95 et E10 ensemble',
      description: 'Affiche le moins cher des deux',
    },
    alerts: { label: 'Alertes', description: 'Baisses de prix et retours en stock' },
    vehicle: {
      purpose: 'Pour estimer l’économie sur un plein, détour compris.',
      fillVolumeLitres: { label: 'Volume d’un plein', field: 'Quantité habituelle', unit: 'L' },
      consumptionPer100Km: {
        label: 'Consommation',
        field: 'Moyenne de votre véhicule',
        unit: 'L/100\u00a0km',
      },
      range: 'Entre {{min}} et {{max}}\u00a0{{unit}}',
      invalid: 'Saisissez un nombre entre {{min}} et {{max}}\u00a0{{unit}}.',
    },
    automatic: 'Automatique',
    theme: { label: 'Thème', light: 'Clair', dark: 'Sombre' },
    language: 'Langue',
    distanceUnit: 'Unité de distance',
    reportCounts: { queued: '{{count}} en attente', failed: '{{count}} en échec' },
    deletion: {
      label: 'Supprimer mes données',
      title: 'Tout supprimer\u00a0?',
      subtitle: 'Cette action est définitive.',
      phone: {
        title: 'Sur ce téléphone',
        message: 'Favoris, réglages, signalements et prix hors ligne sont effacés.',
      },
      relay: {
        title: 'Sur notre serveur',
        message: 'Vos alertes et l’identifiant de l’application sont effacés.',
      },
      reports: {
        title: 'Signalements déjà envoyés',
        message: 'Ils restent 90\u00a0jours, sans aucun lien avec vous.',
      },
      confirm: 'Tout supprimer',
      pendingTitle: 'Suppression en attente',
      pendingMessage:
        'Vos données sont effacées de ce téléphone. Elles le seront de notre serveur dès qu’il sera joignable.',
    },
    version: 'Centilitre {{version}}',
    privacy: privacyMessages.fr,
    sources: sourcesMessages.fr,
  },
  en: {
    groups: {
      prices: 'Prices and alerts',
      vehicle: 'My vehicle',
      display: 'Display',
      data: 'Data',
    },
    preferredFuel: 'Preferred fuel',
    combinedFuels: {
      label: 'SP95 and E10 together',
      description: 'Shows the cheaper of the two',
    },
    alerts: { label: 'Alerts', description: 'Price drops and fuel back in stock' },
    vehicle: {
      purpose: 'Used to estimate the saving on a fill, detour included.',
      fillVolumeLitres: { label: 'Fill volume', field: 'Usual amount', unit: 'L' },
      consumptionPer100Km: {
        label: 'Consumption',
        field: 'Your vehicle’s average',
        unit: 'L/100\u00a0km',
      },
      range: 'Between {{min}} and {{max}}\u00a0{{unit}}',
      invalid: 'Enter a number between {{min}} and {{max}}\u00a0{{unit}}.',
    },
    automatic: 'Automatic',
    theme: { label: 'Theme', light: 'Light', dark: 'Dark' },
    language: 'Language',
    distanceUnit: 'Distance unit',
    reportCounts: { queued: '{{count}} queued', failed: '{{count}} failed' },
    deletion: {
      label: 'Delete my data',
      title: 'Delete everything?',
      subtitle: 'This cannot be undone.',
      phone: {
        title: 'On this phone',
        message: 'Favorites, settings, reports and offline prices are erased.',
      },
      relay: {
        title: 'On our server',
        message: 'Your alerts and the app’s identifier are erased.',
      },
      reports: {
        title: 'Reports already sent',
        message: 'They stay for 90\u00a0days, with no link to you.',
      },
      confirm: 'Delete everything',
      pendingTitle: 'Deletion pending',
      pendingMessage:
        'Your data is gone from this phone. It will be erased from our server as soon as it can be reached.',
    },
    version: 'Centilitre {{version}}',
    privacy: privacyMessages.en,
    sources: sourcesMessages.en,
  },
});
