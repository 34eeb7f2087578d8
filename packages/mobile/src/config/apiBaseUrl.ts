// Resolves the API base URL from HEREABOUTS_API_URL or the Metro host.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Inlined by babel.config.js. Never null in a release build. */
declare const HEREABOUTS_API_URL: string | null;

const DEBUG_API_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the hostname from which the bundle was loaded. */
function getMetroHostname(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode'
    ).getConstants();
  if (!scriptURL.startsWith('http')) {
    throw new Error(
      'HEREABOUTS_API_URL is unset and the bundle was not loaded from Metro. Run `npm run dev` on the same network and restart the app.'
    );
  }
  return new URL(scriptURL).hostname;
}

export function resolveApiBaseUrl(configuredUrl = HEREABOUTS_API_URL): string {
  return configuredUrl ?? `http://${getMetroHostname()}:${DEBUG_API_PORT}`;
}
