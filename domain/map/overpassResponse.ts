import * as v from 'valibot';

import { getMachineKind, type OsmTags } from '@/domain/map/overpassQuery';
import { coordinatesSchema } from '@/types/coordinates';
import type { Machine } from '@/types/machine';

const elementSchema = v.object({
  type: v.string(),
  id: v.number(),
  lat: v.optional(v.number()),
  lon: v.optional(v.number()),
  /** A way has this in place of `lat` and `lon`. */
  center: v.optional(v.unknown()),
  tags: v.optional(v.record(v.string(), v.string()), {}),
});

const responseBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ elements: v.array(elementSchema), remark: v.optional(v.string(), '') }),
);

function readTag(tags: OsmTags, key: string): string | null {
  return tags[key]?.trim() || null;
}

function readStreetAddress(tags: OsmTags): string | null {
  // A village without street names has `addr:place`.
  const street =
    readTag(tags, 'addr:street') ?? readTag(tags, 'addr:place') ?? readTag(tags, 'addr:city');
  const houseNumber = readTag(tags, 'addr:housenumber');
  return street && houseNumber ? `${street} ${houseNumber}` : street;
}

function convertElement(element: v.InferOutput<typeof elementSchema>): Machine | null {
  const { type, id, tags } = element;
  const position = element.center ?? element;
  if (!v.is(coordinatesSchema, position)) return null;
  if (tags.access === 'private' || tags.access === 'no') return null;
  return {
    osmId: `${type}/${id}`,
    lat: position.lat,
    lon: position.lon,
    kind: getMachineKind(tags),
    name: readTag(tags, 'name'),
    brand: readTag(tags, 'brand'),
    operator: readTag(tags, 'operator'),
    address: readStreetAddress(tags),
    openingHours: readTag(tags, 'opening_hours'),
  };
}

/** Returns null unless `responseBody` is a complete result. Status 200 does not guarantee one. */
export function parseOverpassResponse(responseBody: string): Machine[] | null {
  const result = v.safeParse(responseBodySchema, responseBody);
  // After a runtime error, `elements` holds only the part that was found before it.
  if (!result.success || result.output.remark.startsWith('runtime error')) return null;
  return result.output.elements.map(convertElement).filter((machine) => machine !== null);
}
