// Starts the dev server, the phone bundler and the browser preview. `--lan` serves a phone too.
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

const listenHost = isLan ? '0.0.0.0' : '127.0.0.1';
const HTTP_ADDR = process.env.HTTP_ADDR ?? `${listenHost}:8080`;
const DEV_ADDR = process.env.DEV_ADDR ?? `${listenHost}:8081`;
const PHONE_PORT = process.env.PHONE_PORT ?? '8082';
const BROWSER_PORT = process.env.BROWSER_PORT ?? '8083';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (lanAddress) return lanAddress.address;
  console.error('--lan needs a network connection with an IPv4 address.');
  process.exit(1);
}

const phoneHost =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (isLan ? findLanAddress() : '127.0.0.1');

/** Returns the URL at which a client on `host` reaches a listen address such as "0.0.0.0:8080". */
function getUrl(host, listenAddress) {
  return `http://${host}:${listenAddress.split(':').at(-1)}`;
}

function getExpoEnvironment(host) {
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    BROWSER: 'none',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? getUrl(host, HTTP_ADDR),
    EXPO_PUBLIC_DEV_URL: process.env.EXPO_PUBLIC_DEV_URL ?? getUrl(host, DEV_ADDR),
  };
}

console.log(`
  Browser preview         ${getUrl('localhost', BROWSER_PORT)}
  Phone bundler           ${getUrl(phoneHost, PHONE_PORT)}
  API                     ${getUrl(phoneHost, HTTP_ADDR)}
  Mail and dev controls   ${getUrl(phoneHost, DEV_ADDR)}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev', env: { HTTP_ADDR, DEV_ADDR } },
    {
      name: 'phone',
      command: `expo start dev/phone --dev-client --port ${PHONE_PORT} ${isLan ? '--lan' : '--localhost'}`,
      env: getExpoEnvironment(phoneHost),
    },
    {
      name: 'browser',
      command: `expo start dev/browser --web --port ${BROWSER_PORT} --localhost`,
      env: getExpoEnvironment('127.0.0.1'),
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'], padPrefix: true },
);

// concurrently has already printed the output of the command that failed.
result.catch(() => (process.exitCode = 1));
