/** Resolves to null when the dev server is unreachable or refuses the request. */
export async function postJson(url: string, body: object): Promise<Response | null> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => null);
  return response?.ok ? response : null;
}
