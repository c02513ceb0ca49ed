import { z } from 'zod';

import type { Parcel } from './api.gen';

export const positionSchema = z.array(z.number()).length(2);

/** Validates a parcel that was stored on the phone. */
export const parcelSchema: z.ZodType<Parcel> = z.object({
  id: z.string(),
  inseeCode: z.string(),
  prefix: z.string(),
  section: z.string(),
  number: z.string(),
  communeName: z.string(),
  departmentName: z.string(),
  areaM2: z.number().optional(),
  center: positionSchema,
  geometry: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(positionSchema))),
  }),
  asOf: z.string().optional(),
});
