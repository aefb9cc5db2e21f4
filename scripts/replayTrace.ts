/** Runs a GPS trace through the app's geofence code and prints the entry times as a JSON array. */
import { readFileSync } from 'node:fs';

import type { Fix } from '@/domain/fixFilter';
import { EMPTY_PRESENCE, findCurrentVisit, updatePresence, type Geofence } from '@/domain/geofence';

const USAGE = 'Usage: npm run replay-trace -- FILE LAT LNG RADIUS_M';
const REQUIRED_COLUMNS = ['recorded_at', 'lat', 'lng'];

function parseTrace(csv: string): Fix[] {
  const [header = [], ...rows] = csv
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => line.split(',').map((cell) => cell.replaceAll('"', '').trim()));
  if (!REQUIRED_COLUMNS.every((column) => header.includes(column))) {
    throw new Error(`FILE must have the columns ${REQUIRED_COLUMNS.join(', ')}.`);
  }
  return rows.map((row) => {
    const getCell = (column: string) => row[header.indexOf(column)] ?? '';
    return {
      at: Date.parse(getCell('recorded_at')),
      lat: parseFloat(getCell('lat')),
      lng: parseFloat(getCell('lng')),
      accuracyM: parseFloat(getCell('accuracy_m')) || null,
    };
  });
}

function parseSite(values: string[]): Geofence {
  const [lat = NaN, lng = NaN, radiusM = NaN] = values.map(Number);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && radiusM > 0)) throw new Error(USAGE);
  return { id: 'site', type: 'load', lat, lng, radiusM };
}

function findEntryTimes(fixes: Fix[], site: Geofence): string[] {
  const entryTimes = new Set<string>();
  let presence = EMPTY_PRESENCE;
  for (const fix of fixes) {
    presence = updatePresence(presence, fix, [site]);
    const visit = findCurrentVisit(presence.visits, site.type);
    if (visit) entryTimes.add(new Date(visit.enteredAt).toISOString());
  }
  return [...entryTimes];
}

try {
  const [filePath = '', ...siteValues] = process.argv.slice(2);
  const site = parseSite(siteValues);
  console.log(JSON.stringify(findEntryTimes(parseTrace(readFileSync(filePath, 'utf8')), site)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
