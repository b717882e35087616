/** Returns `url` without a trailing slash. A release build sends tokens only over TLS. */
export function requireHttpsUrl(url: string): string {
  if (!/^https:\/\/[^\s/]/.test(url)) {
    throw new Error(`apiBaseUrl=${url} in app.json must start with https://`);
  }
  return url.replace(/\/$/, '');
}
