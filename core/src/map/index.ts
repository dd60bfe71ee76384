import { z } from 'zod';
import { resourceRoutes } from '../admin';
import { Id, requiredText, route, text } from '../contract';

export const PoiType = z.enum(['building', 'campus', 'faculty', 'other']);
export type PoiType = z.infer<typeof PoiType>;

export const PoiInput = z.object({
  name: requiredText(200),
  type: PoiType,
  campus: requiredText(100),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  addressText: text(300).default(''),
});
export type PoiInput = z.infer<typeof PoiInput>;

export const PointOfInterest = z.object({ id: Id, ...PoiInput.shape }).meta({ id: 'PointOfInterest' });
export type PointOfInterest = z.infer<typeof PointOfInterest>;

export const mapRoutes = {
  pois: route({
    method: 'get',
    path: '/pois',
    access: 'staff',
    summary: 'Points of interest, by campus and name',
    reply: z.array(PointOfInterest),
  }),
};

export const poiResource = resourceRoutes('pois', { input: PoiInput, stored: PointOfInterest });
