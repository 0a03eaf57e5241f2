import { SEARCH_RADIUS_METERS } from '@/constants/machineSearch';
import { NETWORK_NAMES } from '@/constants/networks';
import { roundCoordinates } from '@/domain/map/cachePolicy';
import type { Coordinates } from '@/types/coordinates';
import type { MachineKind } from '@/types/machine';

export type OsmTags = Record<string, string>;

/** Every tag must match: a string exactly, a pattern anywhere and in any letter case. */
type TagSelector = Record<string, string | RegExp>;

const MACHINE_SELECTORS: TagSelector[] = [
  { vending: 'bottle_return' },
  { recycling_type: 'reverse_vending_machine' },
  { 'recycling:refund_bottles': 'yes' },
  { amenity: 'recycling', name: /butelkomat|kaucjomat|recyklomat|zwrot/i },
  // Without the operator, this selector returns street containers that pay no deposit.
  {
    amenity: 'recycling',
    'recycling:glass_bottles': 'yes',
    operator: new RegExp(Object.values(NETWORK_NAMES).join('|'), 'i'),
  },
];

// Few machines are mapped, and shops above 200 m² must accept returns.
const STORE_SELECTOR: TagSelector = { shop: 'supermarket' };

// The server timeout is below QUERY_TIMEOUT_MS, so the server stops before the client does.
const QUERY_SETTINGS = '[out:json][timeout:9][maxsize:134217728];';

function formatSelector(selector: TagSelector): string {
  return Object.entries(selector)
    .map(([key, expected]) =>
      typeof expected === 'string'
        ? `["${key}"="${expected}"]`
        : `["${key}"~"${expected.source}",i]`,
    )
    .join('');
}

function matchesSelector(tags: OsmTags, selector: TagSelector): boolean {
  return Object.entries(selector).every(([key, expected]) =>
    typeof expected === 'string' ? tags[key] === expected : expected.test(tags[key] ?? ''),
  );
}

/** Returns Overpass QL in which `center` is rounded to 3 decimals. */
export function buildOverpassQuery(center: Coordinates): string {
  const { lat, lon } = roundCoordinates(center);
  const statements = [...MACHINE_SELECTORS, STORE_SELECTOR].map(
    (selector) => `  nw${formatSelector(selector)}(around:${SEARCH_RADIUS_METERS},${lat},${lon});`,
  );
  return [QUERY_SETTINGS, '(', ...statements, ');', 'out tags center qt;'].join('\n');
}

/** Classifies an element that the query returned. */
export function getMachineKind(tags: OsmTags): MachineKind {
  const isConfirmed = MACHINE_SELECTORS.some((selector) => matchesSelector(tags, selector));
  return !isConfirmed && matchesSelector(tags, STORE_SELECTOR) ? 'store' : 'machine';
}
