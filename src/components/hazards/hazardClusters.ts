import Supercluster from 'supercluster';

import type { BoundingBox, Hazard } from '@/api/types';
import type { Camera } from '@/services/map';
import { toPosition } from '@/utils/geo';

const CLUSTER_OPTIONS = { extent: 256, radius: 44, maxZoom: 17 };

export type ClusterIndex = Supercluster<{ hazard: Hazard }>;

export interface HazardCluster {
  id: number;
  count: number;
  /** Centred on the cluster, at the zoom that splits it. */
  camera: Camera;
}

export function createClusterIndex(hazards: Hazard[]): ClusterIndex {
  return new Supercluster<{ hazard: Hazard }>(CLUSTER_OPTIONS).load(
    hazards.map((hazard) => ({
      type: 'Feature',
      properties: { hazard },
      geometry: { type: 'Point', coordinates: toPosition(hazard) },
    })),
  );
}

export function findClusters(
  index: ClusterIndex,
  bbox: BoundingBox,
  zoom: number,
): { clusters: HazardCluster[]; hazards: Hazard[] } {
  const clusters: HazardCluster[] = [];
  const hazards: Hazard[] = [];
  for (const { properties, geometry } of index.getClusters(bbox, zoom)) {
    if ('cluster' in properties) {
      const [lon = 0, lat = 0] = geometry.coordinates;
      clusters.push({
        id: properties.cluster_id,
        count: properties.point_count,
        camera: {
          center: { lat, lon },
          zoom: index.getClusterExpansionZoom(properties.cluster_id),
        },
      });
    } else {
      hazards.push(properties.hazard);
    }
  }
  return { clusters, hazards };
}
