import { z } from 'zod';

import type { Localized } from './common';

export const REGIONS = [
  'adamawa',
  'centre',
  'east',
  'far_north',
  'littoral',
  'north',
  'north_west',
  'south',
  'south_west',
  'west',
] as const;

export const regionSchema = z.enum(REGIONS, 'region_required');
export type Region = z.infer<typeof regionSchema>;

export const REGION_NAMES: Record<Region, Localized<string>> = {
  adamawa: { fr: 'Adamaoua', en: 'Adamawa' },
  centre: { fr: 'Centre', en: 'Centre' },
  east: { fr: 'Est', en: 'East' },
  far_north: { fr: 'Extrême-Nord', en: 'Far North' },
  littoral: { fr: 'Littoral', en: 'Littoral' },
  north: { fr: 'Nord', en: 'North' },
  north_west: { fr: 'Nord-Ouest', en: 'North-West' },
  south: { fr: 'Sud', en: 'South' },
  south_west: { fr: 'Sud-Ouest', en: 'South-West' },
  west: { fr: 'Ouest', en: 'West' },
};
