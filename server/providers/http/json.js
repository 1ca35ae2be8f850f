/** Returns undefined when `text`, a string or Buffer, is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // A syntax error quotes the text, which may hold a credential or card data.
    return undefined;
  }
}

/** Returns `{ status, body }` for any HTTP status; `body` is undefined unless it is JSON. */
export async function fetchJson(url, { timeoutMs, headers, ...options }) {
  const response = await fetch(url, {
    ...options,
    headers: { Accept: 'application/json', 'Content-Type': 'application/json', ...headers },
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  return { status: response.status, body: parseJson(await response.text()) };
}
