import { getStationTitle, type Station } from '@centilitre/domain';

/** `Rue de Nantes, 35000 Rennes`, without the street when it already serves as the title. */
export function formatAddressUnderTitle(station: Station): string {
  const street = getStationTitle(station) === station.address ? '' : station.address;
  return [street, `${station.postcode}\u00a0${station.city}`.trim()].filter(Boolean).join(', ');
}
