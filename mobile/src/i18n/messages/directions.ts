import { defineMessages } from '../defineMessages';

export const directionsMessages = defineMessages({
  fr: {
    button: 'Itinéraire',
    title: 'Y aller avec',
    apps: {
      waze: 'Waze',
      googleMaps: 'Google Maps',
      appleMaps: 'Plans',
      otherApp: 'Autre application',
      browser: 'Navigateur web',
    },
    lastUsed: 'Votre dernier choix',
    privacy: 'Seule la destination est transmise, jamais votre position.',
    noApp: {
      title: 'Aucune application de navigation',
      message: 'L’itinéraire peut s’ouvrir sur le site de Google Maps.',
    },
    failure: {
      title: '{{app}}\u00a0: ouverture impossible',
      message: 'Réessayez, ou choisissez une autre option.',
    },
  },
  en: {
    button: 'Directions',
    title: 'Get there with',
    apps: {
      waze: 'Waze',
      googleMaps: 'Google Maps',
      appleMaps: 'Apple Maps',
      otherApp: 'Another app',
      browser: 'Web browser',
    },
    lastUsed: 'Your last choice',
    privacy: 'Only the destination is passed on, never your position.',
    noApp: {
      title: 'No navigation app installed',
      message: 'The route can open on the Google Maps website.',
    },
    failure: {
      title: '{{app}} could not be opened',
      message: 'Try again, or choose another option.',
    },
  },
});
