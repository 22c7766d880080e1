// Renews server/places/airports.csv from OurAirports' airports.csv (https://ourairports.com/data/):
//   node scripts/cutAirports.js ~/Downloads/airports.csv
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { ROOT } from './run.js';

const COLUMNS = [
  'ident',
  'type',
  'name',
  'latitude_deg',
  'longitude_deg',
  'iso_country',
  'municipality',
  'scheduled_service',
  'iata_code',
  'gps_code',
  'keywords',
];

const isWanted = ({ type, scheduled_service }) =>
  type === 'large_airport' ||
  type === 'medium_airport' ||
  (type === 'small_airport' && scheduled_service === 'yes');

// The source has a joke entry for Santa Claus.
const isReal = ({ iata_code }) => iata_code !== 'XXX';

const rounded = (degrees) => Number(Number(degrees).toFixed(4));

const airports = parse(readFileSync(process.argv[2]), { columns: true })
  .filter((airport) => isWanted(airport) && isReal(airport))
  .map((airport) => ({
    ...airport,
    latitude_deg: rounded(airport.latitude_deg),
    longitude_deg: rounded(airport.longitude_deg),
  }));

writeFileSync(
  join(ROOT, 'server/places/airports.csv'),
  stringify(airports, { header: true, columns: COLUMNS }),
);
