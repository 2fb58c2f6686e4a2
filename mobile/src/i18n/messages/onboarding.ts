import { defineMessages } from '../defineMessages';

export const onboardingMessages = defineMessages({
  fr: {
    progress: 'Étape {{step}} sur {{total}}',
    continue: 'Continuer',
    skip: 'Plus tard',
    fuel: {
      title: 'Le plein au bon prix, sans compte ni pub.',
      message: 'Les prix officiels, actualisés toutes les 10\u00a0minutes.',
      question: 'Quel carburant utilisez-vous\u00a0?',
    },
    location: {
      allow: 'Utiliser ma position',
      request: {
        title: 'La moins chère autour de vous.',
        message: 'Votre position centre la carte et sert à calculer les distances.',
        points: {
          first: 'Les stations proches, dès l’ouverture',
          second: 'Votre position ne quitte jamais ce téléphone',
          third: 'Aucun suivi en arrière-plan',
        },
      },
      refusal: {
        title: 'Tout fonctionne sans votre position.',
        message: 'Comparez les prix autour du lieu de votre choix.',
        points: {
          first: 'Cherchez une ville ou un code postal',
          second: 'Choisissez un point sur la carte',
          third: 'Activez la position plus tard, depuis la carte',
        },
      },
    },
    notifications: {
      allow: 'Autoriser les notifications',
      request: {
        title: 'Une alerte quand le prix baisse.',
        message: 'Uniquement pour les stations et les carburants que vous choisissez.',
        points: {
          first: 'Une station favorite baisse son prix',
          second: 'Votre carburant revient en stock',
          third: 'En silence de 22\u00a0h à 7\u00a0h',
        },
      },
      refusal: {
        title: 'Aucune alerte ne sera envoyée.',
        message: 'Vos stations restent à portée de main.',
        points: {
          first: 'Retrouvez leurs prix dans vos favoris',
          second: 'Voyez leur évolution depuis hier',
          third: 'Activez les alertes quand vous voulez',
        },
      },
    },
  },
  en: {
    progress: 'Step {{step}} of {{total}}',
    continue: 'Continue',
    skip: 'Not now',
    fuel: {
      title: 'Fill up for less. No account, no ads.',
      message: 'Official prices, refreshed every 10\u00a0minutes.',
      question: 'Which fuel do you use?',
    },
    location: {
      allow: 'Use my location',
      request: {
        title: 'The cheapest station near you.',
        message: 'Your position centres the map and gives the distances.',
        points: {
          first: 'Nearby stations as soon as you open the app',
          second: 'Your position never leaves this phone',
          third: 'No tracking in the background',
        },
      },
      refusal: {
        title: 'Everything works without your location.',
        message: 'Compare prices around any place you choose.',
        points: {
          first: 'Search for a town or a postcode',
          second: 'Pick a point on the map',
          third: 'Turn on location later, from the map',
        },
      },
    },
    notifications: {
      allow: 'Allow notifications',
      request: {
        title: 'Know when the price drops.',
        message: 'Only for the stations and fuels that you choose.',
        points: {
          first: 'A favorite station lowers its price',
          second: 'Your fuel is back in stock',
          third: 'Silent from 22:00 to 07:00',
        },
      },
      refusal: {
        title: 'No alerts will be sent.',
        message: 'Your stations stay close at hand.',
        points: {
          first: 'Find their prices in your favorites',
          second: 'See the change since yesterday',
          third: 'Turn on alerts whenever you like',
        },
      },
    },
  },
});
