import { defineMessages } from '../defineMessages';

export const onboardingMessages = defineMessages({
  fr: {
    progress: 'Étape {{step}} sur {{total}}',
    continue: 'Continuer',
    skip: 'Plus tard',
    fuel: {
      title: 'Le plein au bon prix, sans compte ni pub.',
      message:
        'Les prix officiels, actualisés toutes les 10\u00a0minutes. Quel carburant utilisez-vous\u00a0?',
    },
    location: {
      title: 'La moins chère autour de vous.',
      message: 'Votre position centre la carte et sert à calculer les distances.',
      benefits: {
        first: 'Les stations proches, dès l’ouverture',
        second: 'Votre position ne quitte jamais ce téléphone',
        third: 'Aucun suivi en arrière-plan',
      },
      allow: 'Utiliser ma position',
      refusedTitle: 'Tout fonctionne sans votre position',
      refusedMessage:
        'Cherchez une ville ou choisissez un point sur la carte pour comparer les prix.',
    },
    notifications: {
      title: 'Une alerte quand le prix baisse.',
      message: 'Uniquement pour les stations et les carburants que vous choisissez.',
      benefits: {
        first: 'Une station favorite baisse son prix',
        second: 'Votre carburant revient en stock',
        third: 'En silence de 22\u00a0h à 7\u00a0h',
      },
      allow: 'Autoriser les notifications',
      refusedTitle: 'Aucune alerte ne sera envoyée',
      refusedMessage: 'Vous pourrez les activer plus tard depuis vos favoris.',
    },
  },
  en: {
    progress: 'Step {{step}} of {{total}}',
    continue: 'Continue',
    skip: 'Not now',
    fuel: {
      title: 'Fill up for less. No account, no ads.',
      message: 'Official prices, refreshed every 10\u00a0minutes. Which fuel do you use?',
    },
    location: {
      title: 'The cheapest station near you.',
      message: 'Your position centres the map and gives the distances.',
      benefits: {
        first: 'Nearby stations as soon as you open the app',
        second: 'Your position never leaves this phone',
        third: 'No tracking in the background',
      },
      allow: 'Use my location',
      refusedTitle: 'Everything works without your location',
      refusedMessage: 'Search for a town or pick a point on the map to compare prices.',
    },
    notifications: {
      title: 'Know when the price drops.',
      message: 'Only for the stations and fuels that you choose.',
      benefits: {
        first: 'A favorite station lowers its price',
        second: 'Your fuel is back in stock',
        third: 'Silent from 22:00 to 07:00',
      },
      allow: 'Allow notifications',
      refusedTitle: 'No alerts will be sent',
      refusedMessage: 'You can turn them on later from your favorites.',
    },
  },
});
