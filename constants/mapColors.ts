import type { ColorScheme } from '@/constants/palettes';

export interface MapColors {
  land: string;
  foreignLand: string;
  urbanArea: string;
  vegetation: string;
  building: string;
  water: string;
  river: string;
  road: string;
  highway: string;
  regionBoundary: string;
  countryBoundary: string;
  label: string;
  cityLabel: string;
  distanceRing: string;
  /** Translucent: the three rings add up towards the centre. */
  distanceRingFill: string;
}

/** The basemap stays within the palette's slate scale, so that only markers have full contrast. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#F1F5F9',
    foreignLand: '#E2E8F0',
    urbanArea: '#E2E8F0',
    vegetation: '#E1EFE9',
    building: '#DBE2EB',
    water: '#C3D7F4',
    river: '#A5C3EF',
    road: '#D8E0EA',
    highway: '#B9C5D4',
    regionBoundary: '#D8E0EA',
    countryBoundary: '#94A3B8',
    label: '#475569',
    cityLabel: '#0F172A',
    distanceRing: '#7C8CA3',
    distanceRingFill: 'rgba(255, 255, 255, 0.5)',
  },
  dark: {
    land: '#0A1120',
    foreignLand: '#000000',
    urbanArea: '#19243A',
    vegetation: '#0E2124',
    building: '#1A2436',
    water: '#12294A',
    river: '#1F4372',
    road: '#232F45',
    highway: '#334155',
    regionBoundary: '#232F45',
    countryBoundary: '#56657A',
    label: '#A8B5C7',
    cityLabel: '#F8FAFC',
    distanceRing: '#64748B',
    distanceRingFill: 'rgba(94, 177, 255, 0.06)',
  },
};
