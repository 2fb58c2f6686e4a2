import { defineMessages } from '../defineMessages';

export const reportsMessages = defineMessages({
  fr: {
    button: 'Signaler',
    sheetTitle: 'Signaler un problème',
    type: 'Type de problème',
    types: {
      wrong_price: 'Prix erroné',
      out_of_stock: 'En rupture',
      closed: 'Station fermée',
      other: 'Autre',
    },
    allFuels: 'Tous',
    observedPrice: 'Prix à la pompe (facultatif)',
    listedPrice: 'Prix officiel\u00a0: {{price}}\u00a0€/L',
    note: 'Précision (facultatif)',
    notePlaceholder: 'Sans nom ni information personnelle',
    noteLength: '{{length}}/{{max}} caractères',
    send: 'Envoyer',
    purpose:
      'Votre signalement nous aide à repérer les erreurs. Il ne modifie pas les prix affichés et n’est jamais publié.',
    errors: {
      priceFormat: 'Saisissez un prix en chiffres, par exemple 1,789.',
      priceRange: 'Le prix doit être compris entre {{min}} et {{max}} le litre.',
      noteLength: 'Texte trop long\u00a0: {{length}} caractères, pour {{max}} au maximum.',
      note: 'Ce texte contient un caractère invisible qui ne peut pas être envoyé.',
    },
    refusals: {
      hourlyLimit: {
        title: 'Déjà signalé, merci',
        message: 'Vous avez signalé ce problème il y a moins d’une heure.',
      },
      listFull: {
        title: 'Trop de signalements non envoyés',
        message: 'Reconnectez-vous, ou supprimez ceux en échec dans Réglages, Mes signalements.',
      },
      writeFailed: {
        title: 'Signalement non enregistré',
        message: 'Libérez de l’espace sur votre téléphone, puis réessayez.',
      },
    },
    toasts: {
      sent: 'Signalement envoyé. Merci\u00a0!',
      queued: 'Signalement en attente. Il partira dès que possible.',
      failed: 'Le signalement n’a pas été accepté.',
    },
    view: 'Voir',
    statuses: { queued: 'En attente', sent: 'Envoyé', failed: 'Échec' },
    list: {
      title: 'Mes signalements',
      subtitle: 'Vos signalements ne sont jamais publiés.',
      emptyTitle: 'Aucun signalement',
      emptyMessage:
        'Un prix erroné, une pompe à sec\u00a0? Ouvrez la station et touchez «\u00a0Signaler\u00a0».',
      emptyAction: 'Voir la carte',
      unknownStation: 'Station n°\u00a0{{stationId}}',
      waitingForNetwork: 'Il partira automatiquement dès que le réseau le permettra.',
      waitingForRetry: 'Notre serveur n’a pas répondu. Nouvel essai dans un instant.',
      failures: {
        unavailable: 'Notre serveur n’a pas répondu après trois essais.',
        rejected: 'Notre serveur a refusé ce signalement.',
        duplicate: 'Vous avez déjà signalé ce problème dans la même heure.',
      },
      resend: 'Renvoyer',
      remove: 'Supprimer',
      removed: 'Signalement supprimé',
    },
  },
  en: {
    button: 'Report',
    sheetTitle: 'Report a problem',
    type: 'Type of problem',
    types: {
      wrong_price: 'Wrong price',
      out_of_stock: 'Out of stock',
      closed: 'Closed',
      other: 'Other',
    },
    allFuels: 'All',
    observedPrice: 'Price at the pump (optional)',
    listedPrice: 'Official price: {{price}}\u00a0€/L',
    note: 'Note (optional)',
    notePlaceholder: 'No names or personal details, please',
    noteLength: '{{length}}/{{max}} characters',
    send: 'Send',
    purpose:
      'Your report helps us find errors. It does not change the prices shown and is never published.',
    errors: {
      priceFormat: 'Enter a price in digits, such as 1.789.',
      priceRange: 'The price must be between {{min}} and {{max}} per litre.',
      noteLength: 'Too long: {{length}} characters, and the limit is {{max}}.',
      note: 'This text contains an invisible character that cannot be sent.',
    },
    refusals: {
      hourlyLimit: {
        title: 'Already reported, thank you',
        message: 'You reported this problem less than an hour ago.',
      },
      listFull: {
        title: 'Too many unsent reports',
        message: 'Reconnect, or remove the failed ones in Settings, My reports.',
      },
      writeFailed: {
        title: 'Report not saved',
        message: 'Free up some space on your phone, then try again.',
      },
    },
    toasts: {
      sent: 'Report sent. Thank you!',
      queued: 'Report queued. It will go out as soon as possible.',
      failed: 'The report was not accepted.',
    },
    view: 'View',
    statuses: { queued: 'Queued', sent: 'Sent', failed: 'Failed' },
    list: {
      title: 'My reports',
      subtitle: 'Your reports are never published.',
      emptyTitle: 'No reports',
      emptyMessage: 'A wrong price, or an empty pump? Open the station and tap “Report”.',
      emptyAction: 'See the map',
      unknownStation: 'Station no.\u00a0{{stationId}}',
      waitingForNetwork: 'It will go out automatically as soon as the network allows.',
      waitingForRetry: 'Our server did not answer. We will try again shortly.',
      failures: {
        unavailable: 'Our server did not answer after three attempts.',
        rejected: 'Our server refused this report.',
        duplicate: 'You already reported this problem within the same hour.',
      },
      resend: 'Resend',
      remove: 'Remove',
      removed: 'Report removed',
    },
  },
});
