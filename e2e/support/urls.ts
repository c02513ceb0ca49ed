// E2E_PORT moves all three servers, so that a run can coexist with `npm run dev`.
export const BROWSER_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_ADDRESS = `127.0.0.1:${BROWSER_PORT + 1}`;
export const DEV_ADDRESS = `127.0.0.1:${BROWSER_PORT + 2}`;

export const APP_URL = `http://localhost:${BROWSER_PORT}`;
export const API_URL = `http://${API_ADDRESS}`;
export const DEV_URL = `http://${DEV_ADDRESS}`;

const databaseUrl = new URL(
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres',
);
databaseUrl.pathname = `lopin_e2e_${BROWSER_PORT}`;
export const DATABASE_URL = databaseUrl.href;
