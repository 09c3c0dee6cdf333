import type { GeoPoint } from './device';

interface AreaMarker {
  id: string;
  position: GeoPoint;
  /** Drawn on the marker. */
  count: number;
  accessibilityLabel: string;
}

/** The platform's map, for display only. It fills its parent. */
export interface AreaMapProps {
  center: GeoPoint;
  /** The distance from `center` that the map shows at first. */
  radiusKm: number;
  markers: AreaMarker[];
  selectedId: string | null;
  onSelect(id: string): void;
}

export const KM_PER_LATITUDE_DEGREE = 111.2;
