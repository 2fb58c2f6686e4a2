import type { FeedDay, FeedHours } from '../feed/feedFile';
import { createWeightedSampler, type Random } from './random';

const AUTOMATED_PUMP_SERVICE = 'Automate CB 24/24';
const AUTOMATED_PUMP_PROBABILITY = 0.66;
const NO_HOURS_PROBABILITY = 0.13;
const MOTORWAY_SERVICE_FACTOR = 2.5;

/** The share of real stations that declare each of the other 26 services. */
const SERVICE_PROBABILITIES = {
  'Vente de gaz domestique (Butane, Propane)': 0.62,
  'Station de gonflage': 0.55,
  'Boutique alimentaire': 0.43,
  'Piste poids lourds': 0.43,
  'DAB (Distributeur automatique de billets)': 0.4,
  'Boutique non alimentaire': 0.36,
  'Carburant additivé': 0.34,
  'Lavage automatique': 0.34,
  'Toilettes publiques': 0.27,
  'Lavage manuel': 0.26,
  'Relais colis': 0.21,
  'Restauration à emporter': 0.2,
  Laverie: 0.19,
  'Location de véhicule': 0.18,
  "Vente d'additifs carburants": 0.18,
  Wifi: 0.14,
  'Services réparation / entretien': 0.12,
  'Restauration sur place': 0.12,
  'Bornes électriques': 0.1,
  'Vente de fioul domestique': 0.09,
  'Vente de pétrole lampant': 0.08,
  'Espace bébé': 0.06,
  Bar: 0.06,
  Douches: 0.05,
  'Aire de camping-cars': 0.04,
  GNV: 0.004,
};

const CLOSED_DAY: FeedDay = { isClosed: true };

function buildWeek(weekday: FeedDay, sunday: FeedDay = weekday): FeedDay[] {
  return [...Array<FeedDay>(6).fill(weekday), sunday];
}

function buildOpenDay(...ranges: string[]): FeedDay {
  return { ranges };
}

const drawWeek = createWeightedSampler([
  { weight: 1500, days: buildWeek(buildOpenDay('06.00-22.00')) },
  { weight: 900, days: buildWeek(buildOpenDay('07.00-21.00'), buildOpenDay('08.00-20.00')) },
  { weight: 900, days: buildWeek(buildOpenDay('08.30-19.30'), buildOpenDay('09.00-12.30')) },
  { weight: 500, days: buildWeek(buildOpenDay('07.00-20.00'), CLOSED_DAY) },
  { weight: 400, days: buildWeek(buildOpenDay('00.00-23.59')) },
  { weight: 700, days: buildWeek(buildOpenDay('08.00-12.00', '14.00-19.00'), CLOSED_DAY) },
  // The remaining weeks are the irregular ones of the official feed.
  { weight: 1100, days: buildWeek(buildOpenDay()) },
  { weight: 700, days: buildWeek(CLOSED_DAY) },
  { weight: 420, days: buildWeek({ isClosed: true, ranges: ['01.00-01.00'] }) },
  { weight: 450, days: buildWeek(buildOpenDay('01.00-01.00')) },
  { weight: 250, days: buildWeek(buildOpenDay('00.00-00.00')) },
  { weight: 16, days: buildWeek(buildOpenDay('14.00-18.30', '07.30-12.00')) },
  { weight: 16, days: buildWeek(buildOpenDay('07.00-19.00', '07.00-19.00')) },
  { weight: 6, days: buildWeek(buildOpenDay('06.00-02.00')) },
  { weight: 6, days: buildWeek(buildOpenDay('06.00-00.00')) },
]);

interface Amenities {
  hours: FeedHours | undefined;
  services: string[];
}

export function drawAmenities(isMotorway: boolean, random: Random): Amenities {
  const hasAutomatedPump = isMotorway || random.getBoolean(AUTOMATED_PUMP_PROBABILITY);
  const serviceFactor = isMotorway ? MOTORWAY_SERVICE_FACTOR : random.getNumber(0.1, 1.7);
  const services = Object.entries(SERVICE_PROBABILITIES)
    .filter(([, probability]) => random.getBoolean(probability * serviceFactor))
    .map(([service]) => service);
  if (hasAutomatedPump && random.getBoolean(0.85)) services.push(AUTOMATED_PUMP_SERVICE);

  const hasHours = !random.getBoolean(NO_HOURS_PROBABILITY);
  return {
    hours: hasHours ? { hasAutomatedPump, days: drawWeek(random).days } : undefined,
    services,
  };
}
