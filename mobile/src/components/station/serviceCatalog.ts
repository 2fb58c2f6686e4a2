import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Caravan from 'lucide-react-native/icons/caravan';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Heater from 'lucide-react-native/icons/heater';
import KeyRound from 'lucide-react-native/icons/key-round';
import Package from 'lucide-react-native/icons/package';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tag from 'lucide-react-native/icons/tag';
import Toilet from 'lucide-react-native/icons/toilet';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wifi from 'lucide-react-native/icons/wifi';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Translation } from '../../i18n/translations';

interface ServiceEntry {
  messageKey: keyof Translation['station']['serviceNames'];
  icon: LucideIcon;
}

/** The official feed's services, by their published label, with the most useful first. */
export const SERVICE_CATALOG: ReadonlyMap<string, ServiceEntry> = new Map<string, ServiceEntry>([
  ['Automate CB 24/24', { messageKey: 'cardPump', icon: CreditCard }],
  ['Station de gonflage', { messageKey: 'airPump', icon: Gauge }],
  ['Toilettes publiques', { messageKey: 'toilets', icon: Toilet }],
  ['Lavage automatique', { messageKey: 'automaticWash', icon: Bubbles }],
  ['Lavage manuel', { messageKey: 'manualWash', icon: SprayCan }],
  ['Boutique alimentaire', { messageKey: 'foodShop', icon: ShoppingBasket }],
  ['Boutique non alimentaire', { messageKey: 'generalShop', icon: ShoppingBag }],
  ['Restauration à emporter', { messageKey: 'takeaway', icon: Sandwich }],
  ['Restauration sur place', { messageKey: 'restaurant', icon: Utensils }],
  ['Bar', { messageKey: 'bar', icon: Coffee }],
  ['DAB (Distributeur automatique de billets)', { messageKey: 'cashMachine', icon: Banknote }],
  ['Bornes électriques', { messageKey: 'charging', icon: PlugZap }],
  ['Carburant additivé', { messageKey: 'premiumFuel', icon: Droplets }],
  ["Vente d'additifs carburants", { messageKey: 'fuelAdditives', icon: FlaskConical }],
  ['GNV', { messageKey: 'naturalGas', icon: Wind }],
  ['Piste poids lourds', { messageKey: 'truckLane', icon: Truck }],
  ['Aire de camping-cars', { messageKey: 'motorhomeArea', icon: Caravan }],
  ['Services réparation / entretien', { messageKey: 'repairs', icon: Wrench }],
  ['Location de véhicule', { messageKey: 'vehicleRental', icon: KeyRound }],
  ['Vente de gaz domestique (Butane, Propane)', { messageKey: 'gasBottles', icon: Cylinder }],
  ['Vente de fioul domestique', { messageKey: 'heatingOil', icon: Heater }],
  ['Vente de pétrole lampant', { messageKey: 'paraffin', icon: Flame }],
  ['Relais colis', { messageKey: 'parcelPickup', icon: Package }],
  ['Laverie', { messageKey: 'laundry', icon: WashingMachine }],
  ['Douches', { messageKey: 'showers', icon: ShowerHead }],
  ['Espace bébé', { messageKey: 'babyArea', icon: Baby }],
  ['Wifi', { messageKey: 'wifi', icon: Wifi }],
]);

export function getServiceIcon(service: string): LucideIcon {
  return SERVICE_CATALOG.get(service)?.icon ?? Tag;
}

/** Returns `services` in the catalog's order, followed by those that it does not know. */
export function sortServices(services: readonly string[]): string[] {
  return [
    ...[...SERVICE_CATALOG.keys()].filter((service) => services.includes(service)),
    ...services.filter((service) => !SERVICE_CATALOG.has(service)),
  ];
}
