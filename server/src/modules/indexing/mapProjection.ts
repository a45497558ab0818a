import type { Coordinates } from '@luumo/contract/towns';

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Projects to Mercator metres, so that PostgreSQL's planar distance orders places correctly. The
 * scale is the same in every direction, and varies by under 3% across Cameroon.
 */
export function projectCoordinates({ lat, lng }: Coordinates): { mapX: number; mapY: number } {
  return {
    mapX: Math.round(EARTH_RADIUS_METRES * lng * RADIANS_PER_DEGREE),
    mapY: Math.round(EARTH_RADIUS_METRES * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE))),
  };
}
