export interface SystemSettings {
  /** Opens this app's page in the system's Settings app. */
  openAppSettings(): Promise<void>;
  /** The ISO 3166-1 alpha-2 code of the phone's region, such as `US`, or null if it has none. */
  getRegionCode(): Promise<string | null>;
  /** While true, the screen timeout is disabled, so it cannot suspend a long operation. */
  setScreenKeptOn(isKeptOn: boolean): Promise<void>;
}
