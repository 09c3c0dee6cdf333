import type { GeoPoint } from '../../src/services/device';

/** The browser's position; the demo accounts are around it. */
export const DEMO_LOCATION: GeoPoint = { lat: 52.20534, lon: 0.12181 };
