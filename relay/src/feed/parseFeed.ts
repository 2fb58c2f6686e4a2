import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { readArchiveText, type ArchiveOptions } from './feedArchive';

const ROOT_ELEMENT_NAME = 'pdv_liste';

export type Attributes = Partial<Record<string, string>>;

export interface DayElement {
  attributes: Attributes;
  ranges: Attributes[];
}

/** A `pdv` element as published: nothing is validated or converted. */
export interface StationElement {
  attributes: Attributes;
  address: string;
  city: string;
  hasAutomatedPump: boolean;
  days: DayElement[];
  services: string[];
  prices: Attributes[];
  shortages: Attributes[];
  closures: Attributes[];
}

function createStationElement(attributes: Attributes): StationElement {
  return {
    attributes,
    address: '',
    city: '',
    hasAutomatedPump: false,
    days: [],
    services: [],
    prices: [],
    shortages: [],
    closures: [],
  };
}

function addChildAttributes(station: StationElement, { name, attributes }: SaxesTagPlain): void {
  if (name === 'prix') station.prices.push(attributes);
  else if (name === 'jour') station.days.push({ attributes, ranges: [] });
  else if (name === 'horaire') station.days.at(-1)?.ranges.push(attributes);
  else if (name === 'rupture') station.shortages.push(attributes);
  else if (name === 'fermeture') station.closures.push(attributes);
  else if (name === 'horaires') station.hasAutomatedPump = attributes['automate-24-24'] === '1';
}

function addChildText(station: StationElement, name: string, text: string): void {
  if (name === 'service') station.services.push(text);
  else if (name === 'adresse') station.address = text;
  else if (name === 'ville') station.city = text;
}

/**
 * Streams the stations of a live, daily or annual ZIP file to `onStation`.
 *
 * @throws Error when the ZIP or its XML is malformed, possibly after some calls to `onStation`.
 */
export async function parseFeed(
  zipBytes: Buffer,
  options: ArchiveOptions,
  onStation: (station: StationElement) => void,
): Promise<void> {
  const parser = new SaxesParser();
  let hasRoot = false;
  let station: StationElement | null = null;
  let elementText = '';

  parser.on('error', (cause) => {
    throw new Error('malformed XML', { cause });
  });
  parser.on('opentag', (tag) => {
    if (!hasRoot && tag.name !== ROOT_ELEMENT_NAME) {
      throw new Error(`root element must be ${ROOT_ELEMENT_NAME}, received ${tag.name}`);
    }
    hasRoot = true;
    elementText = '';
    if (tag.name === 'pdv') station = createStationElement(tag.attributes);
    else if (station) addChildAttributes(station, tag);
  });
  parser.on('text', (text) => (elementText += text));
  parser.on('cdata', (text) => (elementText += text));
  parser.on('closetag', ({ name }) => {
    if (!station) return;
    if (name !== 'pdv') return addChildText(station, name, elementText);
    onStation(station);
    station = null;
  });

  for await (const text of readArchiveText(zipBytes, options)) parser.write(text);
  parser.close();
}
