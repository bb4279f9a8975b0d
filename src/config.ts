/** The build settings. Staff never see or type any of them. */
export interface Config {
  registryUrl: string;
  demoUrl: string;
  salesUrl: string;
  trackingAppUrl: string;
  appVersion: string;
  requestTimeoutMilliseconds: number;
}
