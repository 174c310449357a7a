import getPort from 'get-port';

/** A browser needs PUBLIC_URL to be the real address: it sets the content security policy. */
export async function createBrowserEnvironment() {
  const port = await getPort();
  return { HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` };
}
