import { defineMessages } from '../defineMessages';

/** Must agree with docs/privacy.md. */
export const privacyMessages = defineMessages({
  fr: {
    title: 'Vie privée',
    summary: 'Votre position reste sur ce téléphone',
    subtitle: 'Ni compte, ni publicité, ni mesure d’audience.',
    position: {
      title: 'Vos coordonnées GPS ne quittent jamais ce téléphone',
      message:
        'Elles centrent la carte et servent à calculer les distances. Elles ne sont pas enregistrées.',
    },
    relayGroup: 'Ce que reçoit notre serveur',
    alerts: {
      title: 'Vos alertes',
      message:
        'Tant qu’elles sont actives, il garde un identifiant aléatoire, le jeton de notification, le système (iOS ou Android), la langue et vos règles d’alerte.',
    },
    reports: {
      title: 'Vos signalements',
      message:
        'Il les garde 90\u00a0jours, avec leur texte. L’identifiant aléatoire est conservé à part, 24\u00a0heures au plus, pour éviter les doublons.',
    },
    history: {
      title: 'Les historiques consultés',
      message: 'La demande d’un historique de prix indique la station affichée.',
    },
    logs: {
      title: 'Rien dans ses journaux',
      message: 'Il n’y inscrit ni adresse IP, ni jeton, ni identifiant.',
    },
    thirdPartyGroup: 'Ce que voient les autres',
    mapbox: {
      title: 'Mapbox',
      message: 'Fournit le fond de carte. Il voit votre adresse IP et les zones affichées.',
    },
    pushes: {
      title: 'Apple et Google',
      message: 'Acheminent les notifications jusqu’à votre téléphone.',
    },
    footer:
      'Tous les échanges sont chiffrés. Vous pouvez supprimer vos données à tout moment dans les réglages.',
  },
  en: {
    title: 'Privacy',
    summary: 'Your position stays on this phone',
    subtitle: 'No account, no ads, no analytics.',
    position: {
      title: 'Your GPS coordinates never leave this phone',
      message: 'They centre the map and give the distances. They are not saved.',
    },
    relayGroup: 'What our server receives',
    alerts: {
      title: 'Your alerts',
      message:
        'While they are on, it holds a random identifier, the notification token, the platform (iOS or Android), the language and your alert rules.',
    },
    reports: {
      title: 'Your reports',
      message:
        'It keeps them, with their notes, for 90\u00a0days. The random identifier is kept apart, for 24\u00a0hours at most, to prevent duplicates.',
    },
    history: {
      title: 'The histories you view',
      message: 'A request for a price history names the station viewed.',
    },
    logs: {
      title: 'Nothing in its logs',
      message: 'It logs no IP address, token or identifier.',
    },
    thirdPartyGroup: 'What others see',
    mapbox: {
      title: 'Mapbox',
      message: 'Supplies the map background. It sees your IP address and the areas viewed.',
    },
    pushes: { title: 'Apple and Google', message: 'Carry the notifications to your phone.' },
    footer: 'All traffic is encrypted. You can delete your data at any time in Settings.',
  },
});
