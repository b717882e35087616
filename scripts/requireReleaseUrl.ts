import {requireHttpsUrl} from '../src/config/requireHttpsUrl';

/** Throws unless `url` is an https address outside the reserved top-level domain `example`. */
export function requireReleaseUrl(url: string): void {
  if (new URL(requireHttpsUrl(url)).hostname.endsWith('.example')) {
    throw new Error(
      `apiBaseUrl=${url} in app.json is a placeholder. Set it to the address of your server.`,
    );
  }
}
