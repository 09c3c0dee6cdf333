export interface Device {
  /** Shown beside each version of a conflicting session. */
  getName(): Promise<string>;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  setKeepAwake(isEnabled: boolean): void;
}

export interface Connectivity {
  /** Reports the current state, then every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface GeoPoint {
  lat: number;
  lon: number;
}

export interface Geolocation {
  /** One coarse position. The caller holds the location permission. */
  getPosition(): Promise<GeoPoint>;
}
