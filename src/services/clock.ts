export interface Clock {
  /**
   * Milliseconds since the device started. It advances during sleep and across
   * app restarts, and a change of the date or time does not affect it.
   */
  getUptimeMs(): number;
}
