import { defineMessages } from '../defineMessages';

export const searchMessages = defineMessages({
  fr: {
    title: 'Rechercher',
    placeholder: 'Ville, code postal, enseigne',
    currentCenter: 'Rechercher un autre lieu que {{label}}',
    clearQuery: 'Effacer la saisie',
    aroundMe: 'Autour de moi',
    backToAroundMe: 'Revenir autour de moi',
    pickOnMap: 'Choisir sur la carte',
    towns: 'Villes',
    stations: 'Stations',
    priceWarning: 'Prix {{status}}',
    recent: 'Recherches récentes',
    clearRecent: 'Effacer',
    clearRecentLabel: 'Effacer les recherches récentes',
    recentCleared: 'Recherches récentes effacées',
    introTitle: 'Où ferez-vous le plein\u00a0?',
    introMessage:
      'Essayez «\u00a0Deauville\u00a0», «\u00a042000\u00a0» ou «\u00a0Leclerc Rennes\u00a0». La recherche fonctionne hors ligne et ne quitte pas votre téléphone.',
    noResultTitle: 'Aucun résultat pour «\u00a0{{query}}\u00a0»',
    noResultMessage:
      'Vérifiez l’orthographe, essayez une ville voisine, ou placez un repère sur la carte.',
    townsOnly: 'Les stations et les codes postaux apparaîtront une fois les prix téléchargés.',
  },
  en: {
    title: 'Search',
    placeholder: 'Town, postcode, brand',
    currentCenter: 'Search for a place other than {{label}}',
    clearQuery: 'Clear the text',
    aroundMe: 'Around me',
    backToAroundMe: 'Back to around me',
    pickOnMap: 'Pick on the map',
    towns: 'Towns',
    stations: 'Stations',
    priceWarning: 'Price {{status}}',
    recent: 'Recent searches',
    clearRecent: 'Clear',
    clearRecentLabel: 'Clear recent searches',
    recentCleared: 'Recent searches cleared',
    introTitle: 'Where will you fill up?',
    introMessage:
      'Try “Deauville”, “42000” or “Leclerc Rennes”. Search works offline and never leaves your phone.',
    noResultTitle: 'No result for “{{query}}”',
    noResultMessage: 'Check the spelling, try a nearby town, or drop a pin on the map.',
    townsOnly: 'Stations and postcodes will appear once prices are downloaded.',
  },
});
