import type { Feature, Geometry } from 'geojson';

import { APPROXIMATE_PROPERTY } from '@/domain/map/style/mapAssets';
import { isInsideBounds, isInsideRings, listLines, POLAND_BOUNDS } from '@/scripts/map/geometry';
import { getTextAttribute, readNaturalEarthTheme } from '@/scripts/map/readNaturalEarthTheme';
import type { Place } from '@/scripts/map/readPlaces';

/** Attributes of the Protomaps v4 schema. A tile contains the features whose `min_zoom` it reaches. */
interface TileProperties {
  kind: string;
  min_zoom: number;
  name?: string;
  population?: number;
  [APPROXIMATE_PROPERTY]?: true;
}

type TileFeature = Feature<Geometry, TileProperties>;

export type SourceLayers = Record<string, TileFeature[]>;

const MIN_LABELED_COUNTRY_POPULATION = 1_000_000;

function getPlaceMinZoom({ isDistrict, population }: Place): number {
  if (isDistrict) return 9;
  if (population >= 280_000) return 4;
  if (population >= 70_000) return 5;
  if (population >= 20_000) return 6;
  if (population >= 5000) return 7;
  return population >= 1500 ? 8 : 9;
}

function createPointFeature(lon: number, lat: number, properties: TileProperties): TileFeature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function createPlaceLabel(place: Place): TileFeature {
  return createPointFeature(place.lon, place.lat, {
    kind: place.isDistrict ? 'macrohood' : 'locality',
    min_zoom: getPlaceMinZoom(place),
    name: place.name,
    population: place.population,
  });
}

function createCountryLabel(country: Feature): TileFeature {
  return createPointFeature(country.properties?.LABEL_X, country.properties?.LABEL_Y, {
    kind: 'country',
    min_zoom: 0,
    name: getTextAttribute(country, 'NAME_PL'),
  });
}

function convertToOutline(polygon: Feature): Feature {
  return {
    ...polygon,
    geometry: { type: 'MultiLineString', coordinates: listLines(polygon.geometry) },
  };
}

function classifyFeatures(features: readonly Feature[], kind: string, minZoom = 0): TileFeature[] {
  return features.map(({ geometry }) => ({
    type: 'Feature',
    geometry,
    properties: { kind, min_zoom: minZoom, [APPROXIMATE_PROPERTY]: true },
  }));
}

function filterByAttribute(features: readonly Feature[], name: string, value: string): Feature[] {
  return features.filter((feature) => getTextAttribute(feature, name) === value);
}

export async function buildSourceLayers(
  naturalEarthDirectory: string,
  places: readonly Place[],
): Promise<SourceLayers> {
  const readTheme = (themeName: string) => readNaturalEarthTheme(naturalEarthDirectory, themeName);

  const countries = await readTheme('admin_0_countries');
  const poland = filterByAttribute(countries, 'ADM0_A3', 'POL');
  const polandRings = poland.flatMap(({ geometry }) => listLines(geometry));
  const isInPoland = ({ geometry }: Feature) => {
    const vertices = listLines(geometry).flat();
    const middleVertex = vertices[Math.floor(vertices.length / 2)] ?? [];
    return isInsideBounds(middleVertex, POLAND_BOUNDS) && isInsideRings(middleVertex, polandRings);
  };

  const roads = (await readTheme('roads')).filter(isInPoland);
  const urbanAreas = (await readTheme('urban_areas')).filter(isInPoland);
  const regions = await readTheme('admin_1_states_provinces_lakes');
  const voivodeships = filterByAttribute(regions, 'adm0_a3', 'POL');
  const labeledCountries = countries.filter(
    (country) =>
      !poland.includes(country) && country.properties?.POP_EST >= MIN_LABELED_COUNTRY_POPULATION,
  );

  return {
    earth: classifyFeatures(poland, 'earth'),
    landcover: classifyFeatures(urbanAreas, 'urban_area', 5),
    water: [
      ...classifyFeatures(await readTheme('ocean'), 'ocean'),
      ...classifyFeatures(await readTheme('lakes'), 'lake'),
      ...classifyFeatures(await readTheme('rivers_lake_centerlines'), 'river'),
    ],
    roads: [
      ...classifyFeatures(filterByAttribute(roads, 'type', 'Road'), 'major_road', 7),
      ...classifyFeatures(filterByAttribute(roads, 'type', 'Secondary Highway'), 'highway', 6),
      ...classifyFeatures(filterByAttribute(roads, 'type', 'Major Highway'), 'highway', 6),
    ],
    boundaries: [
      ...classifyFeatures(voivodeships.map(convertToOutline), 'region'),
      ...classifyFeatures(await readTheme('admin_0_boundary_lines_land'), 'country'),
    ],
    places: [...labeledCountries.map(createCountryLabel), ...places.map(createPlaceLabel)],
  };
}
