import { z } from 'zod';

import { REGIONS, type Region } from './regions';
import { foldText } from './text';
import { TOWN_TABLE } from './townTable';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Town extends Coordinates {
  name: string;
  region: Region;
}

export const latitudeSchema = z
  .number()
  .min(1.6, 'map_point_invalid')
  .max(13.1, 'map_point_invalid');
export const longitudeSchema = z
  .number()
  .min(8.4, 'map_point_invalid')
  .max(16.3, 'map_point_invalid');

const KILOMETRES_PER_DEGREE = 111.2;

export const TOWNS: readonly Town[] = REGIONS.flatMap((region) =>
  TOWN_TABLE[region].map(([name, lat, lng]) => ({ name, region, lat, lng })),
);

function getTownKey(name: string): string {
  return foldText(name).replace(/ /g, '');
}

const townsByKey = new Map(TOWNS.map((town) => [getTownKey(town.name), town]));

/** Looks a town up by name, ignoring case, accents, spaces and punctuation. Names are unique. */
export function findTown(name: string): Town | undefined {
  return townsByKey.get(getTownKey(name));
}

/** Equirectangular approximation, which is accurate this close to the equator. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const meanLatitudeRadians = (((from.lat + to.lat) / 2) * Math.PI) / 180;
  const longitudeDelta = (to.lng - from.lng) * Math.cos(meanLatitudeRadians);
  return Math.hypot(to.lat - from.lat, longitudeDelta) * KILOMETRES_PER_DEGREE;
}

export function findNearestTown(origin: Coordinates): Town {
  return TOWNS.reduce((nearest, town) =>
    getDistanceKm(origin, town) < getDistanceKm(origin, nearest) ? town : nearest,
  );
}

/** Tests the bounding box, which also covers parts of the neighbouring countries. */
export function isInCameroon({ lat, lng }: Coordinates): boolean {
  return latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lng).success;
}

/** Two decimals are about 1 km; a map point is often a home. */
export function roundCoordinate(degrees: number | null): number | null {
  return degrees === null ? null : Math.round(degrees * 100) / 100;
}
