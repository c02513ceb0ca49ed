// E2E_PORT moves every server: the app takes this port, and each worker the next two.
export const APP_PORT = Number(process.env.E2E_PORT ?? 8090);
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Each worker has its own dev server, because a test may move its clock or fail its providers. */
export function getServerSettings(parallelIndex: number) {
  const apiPort = APP_PORT + 1 + 2 * parallelIndex;
  const databaseUrl = new URL(
    process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres',
  );
  databaseUrl.pathname = `lopin_e2e_${apiPort}`;
  return {
    HTTP_ADDR: `127.0.0.1:${apiPort}`,
    DEV_ADDR: `127.0.0.1:${apiPort + 1}`,
    DATABASE_URL: databaseUrl.href,
  };
}

const { HTTP_ADDR, DEV_ADDR } = getServerSettings(Number(process.env.TEST_PARALLEL_INDEX ?? 0));
export const API_URL = `http://${HTTP_ADDR}`;
export const DEV_URL = `http://${DEV_ADDR}`;
