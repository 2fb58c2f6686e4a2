import type { Random } from './random';

const STREET_NAMES = [
  'Avenue du Général de Gaulle',
  'Avenue Jean Jaurès',
  'Avenue de la République',
  'Avenue de la Libération',
  "Avenue de l'Europe",
  'Avenue du Maréchal Foch',
  'Avenue de Verdun',
  'Avenue du 8 Mai 1945',
  'Avenue de la Gare',
  'Boulevard Victor Hugo',
  'Boulevard Gambetta',
  "Boulevard de l'Industrie",
  'Boulevard des Alliés',
  'Chemin des Prés',
  'Route Nationale',
  'Route de Paris',
  'Route de la Forêt',
  'Rue Pasteur',
  'Rue Émile Zola',
  'Rue Pierre et Marie Curie',
  "Rue de l'Église",
  'Rue du Stade',
  'Rue du Moulin',
  'Rue des Écoles',
  'Rue des Frères Lumière',
  'Rue Saint-Martin',
  'Rue Jacques Cœur',
];

const ZONE_NAMES = ['ZAC des Peupliers', 'ZI Nord', 'ZA de la Croix Blanche', 'Centre Commercial'];
const MOTORWAY_NUMBERS = [1, 4, 6, 7, 8, 9, 10, 11, 13, 20, 26, 31, 61, 62, 71, 75, 84, 89];

export function drawAddress(townName: string, isMotorway: boolean, random: Random): string {
  if (isMotorway) {
    const preposition = /^[AEIOUYÉ]/.test(townName) ? "d'" : 'de ';
    return `Autoroute A${random.getItem(MOTORWAY_NUMBERS)} - Aire ${preposition}${townName}`;
  }
  if (random.getBoolean(0.08)) return random.getItem(ZONE_NAMES);
  const streetName = random.getItem(STREET_NAMES);
  return random.getBoolean(0.6) ? `${random.getInteger(1, 180)} ${streetName}` : streetName;
}

/** Applies the case and spacing errors that station operators type. */
export function drawSpelling(text: string, random: Random): string {
  if (random.getBoolean(0.005)) return ` ${text.replace(' ', '  ')} `;
  if (random.getBoolean(0.03)) return text.toLowerCase();
  if (random.getBoolean(0.25)) return text.replace(/[a-z]/g, (letter) => letter.toUpperCase());
  return random.getBoolean(0.2) ? text.toUpperCase() : text;
}
