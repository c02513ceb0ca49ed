export type DeepLink = { kind: 'parcel' | 'request'; id: string };

const PARCEL_PATH = /^\/*parcels\/((?:\d{5}|2[AB]\d{3})\d{3}[0-9A-Z]{2}\d{4})\/?(?:[?#]|$)/i;
const REQUEST_PATH = /^\/*requests\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]|$)/i;

/** Returns undefined unless `url` is one of `prefixes` followed by a parcel or request path. */
export function parseDeepLink(url: string, prefixes: string[]): DeepLink | undefined {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate));
  if (prefix === undefined) return undefined;
  const path = url.slice(prefix.length);

  const parcelId = PARCEL_PATH.exec(path)?.[1];
  if (parcelId) return { kind: 'parcel', id: parcelId.toUpperCase() };
  const requestId = REQUEST_PATH.exec(path)?.[1];
  return requestId ? { kind: 'request', id: requestId.toLowerCase() } : undefined;
}
