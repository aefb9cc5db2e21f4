import * as z from 'zod/mini';

import type { Coordinates } from './coordinates';
import { nameSchema } from './fieldSchemas';

export const SITE_TYPES = ['load', 'dump'] as const;
export const CURRENCIES = ['USD', 'CAD', 'MXN', 'EUR', 'GBP', 'AUD', 'NZD'] as const;
export const MAX_SITE_COUNT = 50;
export const MIN_RADIUS_M = 25;
export const MAX_RADIUS_M = 2000;
export const DEFAULT_RADIUS_M = 150;

const RADIUS_STEPS_M = [50, 75, 100, 125, 150, 200, 250, 300, 400, 500, 750, 1000, 1500];

export function getLargerRadius(radiusM: number): number {
  return Math.min(MAX_RADIUS_M, ...RADIUS_STEPS_M.filter((step) => step > radiusM));
}

export function getSmallerRadius(radiusM: number): number {
  return Math.max(MIN_RADIUS_M, ...RADIUS_STEPS_M.filter((step) => step < radiusM));
}

const COORDINATE_PAIR = /^\(?\s*(-?\d+\.\d+|-?\d+)\s*[,\s]\s*(-?\d+\.\d+|-?\d+)\s*\)?$/;

/** Parses decimal degrees as map apps copy them, such as "41.8, -88.0", or returns null. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATE_PAIR.exec(text.trim().replace(/−/g, '-'));
  const [lat, lng] = [Number(match?.[1]), Number(match?.[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

const siteSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(SITE_TYPES),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
});

export type SiteValues = z.infer<typeof siteSchema>;

export const siteEditorSchema = z.object({
  name: nameSchema,
  center: z.pipe(
    z.nullable(z.object({ lat: z.number(), lng: z.number() })),
    z.object({ lat: z.number(), lng: z.number() }, 'projects.site.pinRequired'),
  ),
  radiusM: z.number(),
});

export const projectSchema = z
  .object({
    name: nameSchema,
    jobNumber: nameSchema,
    startDate: z.string(),
    endDate: z.nullable(z.string()),
    timeZone: z.string(),
    currency: z.enum(CURRENCIES),
    sites: z.array(siteSchema).check(z.minLength(1, 'projects.form.siteRequired')),
    memberIds: z.array(z.string()),
  })
  .check(
    z.refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      error: 'errors.project_dates_reversed',
    }),
  );

export type ProjectValues = z.infer<typeof projectSchema>;
