import { defineMessages } from '../defineMessages';

export const sourcesMessages = defineMessages({
  fr: {
    title: 'Sources et licences',
    summary: 'Prix officiels\u00a0: prix-carburants.gouv.fr',
    subtitle: 'Centilitre repose sur des données ouvertes et des logiciels libres.',
    groups: { stations: 'Prix et stations', map: 'Carte', design: 'Police et icônes' },
    disclaimer:
      'Les prix sont déclarés par les stations, et celui de la pompe fait foi. Centilitre n’est pas un service de l’État.',
    feed: {
      name: 'Prix des carburants en France',
      credit:
        'Ministère de l’Économie, flux instantané relevé toutes les 10\u00a0minutes\nLicence Ouverte',
    },
    openStreetMap: {
      name: 'OpenStreetMap',
      credit:
        'Noms, enseignes et données de la carte ©\u00a0les contributeurs d’OpenStreetMap\nLicence ODbL',
    },
    mapbox: { name: 'Mapbox', credit: 'Fond de carte\n© Mapbox' },
    geoNames: { name: 'GeoNames', credit: 'Noms et positions des communes\nCC BY 4.0' },
    naturalEarth: { name: 'Natural Earth', credit: 'Contours des pays\nDomaine public' },
    mapLibre: { name: 'MapLibre', credit: 'Affichage de la carte\nLicences BSD et MIT' },
    inter: { name: 'Inter', credit: '© The Inter Project Authors\nSIL Open Font License 1.1' },
    lucide: { name: 'Lucide', credit: '© Lucide Icons and Contributors\nLicence ISC' },
  },
  en: {
    title: 'Sources and licences',
    summary: 'Official prices: prix-carburants.gouv.fr',
    subtitle: 'Centilitre is built on open data and free software.',
    groups: { stations: 'Prices and stations', map: 'Map', design: 'Typeface and icons' },
    disclaimer:
      'Stations declare their own prices, and the price at the pump prevails. Centilitre is not a government service.',
    feed: {
      name: 'Prix des carburants en France',
      credit:
        'French Ministry of the Economy, live feed read every 10\u00a0minutes\nLicence Ouverte',
    },
    openStreetMap: {
      name: 'OpenStreetMap',
      credit: 'Names, brands and map data ©\u00a0OpenStreetMap contributors\nODbL licence',
    },
    mapbox: { name: 'Mapbox', credit: 'Map background\n© Mapbox' },
    geoNames: { name: 'GeoNames', credit: 'Town names and positions\nCC BY 4.0' },
    naturalEarth: { name: 'Natural Earth', credit: 'Country outlines\nPublic domain' },
    mapLibre: { name: 'MapLibre', credit: 'Map rendering\nBSD and MIT licences' },
    inter: { name: 'Inter', credit: '© The Inter Project Authors\nSIL Open Font License 1.1' },
    lucide: { name: 'Lucide', credit: '© Lucide Icons and Contributors\nISC licence' },
  },
});
