import type * as settingsFile from '@env';
import type { Config } from '@/config';

type BuildSettings = Record<keyof typeof settingsFile, string>;

const WEB_ADDRESS = /^https?:\/\/[^\s/]\S*$/;
/** Also what opens another app, such as `mailto:` or `whatsapp:`. */
const ANY_LINK = /^[a-z][a-z\d+-]*:\S+$/;

/** Throws at a setting that is not an address, so a bad build fails at its first launch. */
export function readConfig(
  settings: BuildSettings,
  appVersion: string,
): Config {
  function read(name: keyof BuildSettings, shape: RegExp): string {
    const value = settings[name].trim();
    if (!shape.test(value)) {
      throw new Error(
        `The build setting ${name} is "${value}", which is not a full address. See .env.example.`,
      );
    }
    return value;
  }

  return {
    registryUrl: read('REGISTRY_URL', WEB_ADDRESS).replace(/\/+$/, ''),
    demoUrl: read('DEMO_URL', WEB_ADDRESS),
    salesUrl: read('SALES_URL', ANY_LINK),
    trackingAppUrl: read('TRACKING_APP_URL', ANY_LINK),
    appVersion,
    requestTimeoutMilliseconds: 15_000,
  };
}
