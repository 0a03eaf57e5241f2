import { readGeoNamesRecords } from '@/scripts/map/readGeoNamesRecords';
import type { Coordinates } from '@/types/coordinates';

export interface Place extends Coordinates {
  name: string;
  /** Polish name of the voivodeship. */
  region: string;
  population: number;
  /** True for a part of a city. */
  isDistrict: boolean;
}

const VOIVODESHIPS_BY_ADMIN1_CODE: Partial<Record<string, string>> = {
  72: 'dolnośląskie',
  73: 'kujawsko-pomorskie',
  74: 'łódzkie',
  75: 'lubelskie',
  76: 'lubuskie',
  77: 'małopolskie',
  78: 'mazowieckie',
  79: 'opolskie',
  80: 'podkarpackie',
  81: 'podlaskie',
  82: 'pomorskie',
  83: 'śląskie',
  84: 'świętokrzyskie',
  85: 'warmińsko-mazurskie',
  86: 'wielkopolskie',
  87: 'zachodniopomorskie',
};

/** GeoNames spellings that differ from the official Polish name. */
const NAME_CORRECTIONS: Partial<Record<string, string>> = {
  Białołeka: 'Białołęka',
  'Bielsko-Biala': 'Bielsko-Biała',
  Bozkow: 'Bożków',
  'Iłowo -Osada': 'Iłowo-Osada',
  'Jelcz Laskowice': 'Jelcz-Laskowice',
  Michałow: 'Michałów',
  'Praga Południe': 'Praga-Południe',
  'Praga Północ': 'Praga-Północ',
  Radłow: 'Radłów',
  Swierkle: 'Świerkle',
  Swiętajno: 'Świętajno',
  Warsaw: 'Warszawa',
  Wożniki: 'Woźniki',
};

/** Gierłoż and Grudki: hamlets that GeoNames lists with the population of a town. */
const EXCLUDED_GEONAME_IDS = [772227, 771348];

/** Census areas of Wrocław, which are not place names. */
const CENSUS_AREA_PATTERN = /^(Rejon|Powstańców Śląskich) /;

/** In a TERYT county code, a county number from 61 denotes a city with county rights. */
const CITY_COUNTY_CODE_PATTERN = /^\d\d[67]\d$/;

function getPolishName(geoName: string): string {
  return NAME_CORRECTIONS[geoName] ?? geoName.replace(/ Zdrój$/, '-Zdrój');
}

function getVoivodeship(admin1Code: string): string {
  const voivodeship = VOIVODESHIPS_BY_ADMIN1_CODE[admin1Code];
  if (voivodeship === undefined) throw new Error(`Unknown GeoNames admin1Code ${admin1Code}`);
  return voivodeship;
}

/** Returns the Polish places of GeoNames, largest first. */
export function readPlaces(): Place[] {
  const records = readGeoNamesRecords('PL')
    .filter((record) => !EXCLUDED_GEONAME_IDS.includes(record.geonameId))
    .filter((record) => !CENSUS_AREA_PATTERN.test(record.name))
    .sort((left, right) => right.population - left.population);

  return records.map((record) => {
    // GeoNames marks only some districts as PPLX; those of Warsaw are listed as cities.
    const isInsideLargerCity =
      CITY_COUNTY_CODE_PATTERN.test(record.admin2Code) &&
      records.find((other) => other.admin2Code === record.admin2Code) !== record;
    return {
      name: getPolishName(record.name),
      lat: record.lat,
      lon: record.lon,
      region: getVoivodeship(record.admin1Code),
      population: record.population,
      isDistrict: record.featureCode === 'PPLX' || isInsideLargerCity,
    };
  });
}
