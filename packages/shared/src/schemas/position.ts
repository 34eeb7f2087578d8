// Positions and search radii, in JSON bodies and in query strings.

import { z } from 'zod';
import { queryNumberSchema } from './fields';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const positionQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lng: queryNumberSchema.pipe(longitudeSchema),
});

/** Parses to a position, or to null when both `lat` and `lng` are absent. */
export const optionalPositionQuerySchema = positionQuerySchema
  .partial()
  .transform(query =>
    query.lat === undefined && query.lng === undefined ? null : query
  )
  .pipe(positionSchema.nullable());

export const RADIUS_OPTIONS_KM = [1, 3, 5, 10] as const;
const radiusKmSchema = z.literal(RADIUS_OPTIONS_KM);
export type RadiusKm = z.infer<typeof radiusKmSchema>;
export const DEFAULT_RADIUS_KM: RadiusKm = 3;

export const areaQuerySchema = positionQuerySchema.extend({
  radius_km: queryNumberSchema.pipe(radiusKmSchema),
});
export type AreaQuery = z.infer<typeof areaQuerySchema>;
