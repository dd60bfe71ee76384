import { mapRoutes, poiResource, PoiType } from '@university-staff/core/map';
import type { PointOfInterest } from '../../generated/prisma/client';
import type { Feature } from '../../platform/context';
import { handle } from '../../platform/http/endpoint';
import { inSpanishOrder } from '../../platform/spanishOrder';
import { within } from '../admin/listing';
import { resourceEndpoints } from '../admin/resource';

const toRecord = (poi: PointOfInterest) => ({ ...poi, type: PoiType.parse(poi.type) });

export const map: Feature = ({ db: { prisma } }) => {
  async function list() {
    const pois = await prisma.pointOfInterest.findMany();
    return pois.sort((a, b) => inSpanishOrder(a.campus, b.campus) || inSpanishOrder(a.name, b.name));
  }
  return {
    endpoints: [
      handle(mapRoutes.pois, async () => (await list()).map(toRecord)),
      ...resourceEndpoints(poiResource, {
        model: prisma.pointOfInterest,
        list: (range) => list().then(within(range)),
        toData: (poi) => poi,
        toRecord,
      }),
    ],
  };
};
