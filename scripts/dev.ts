/**
 * Starts the development stack and stops all of it on Ctrl-C or when one part exits.
 *
 *   --phone         serve a development build on the local network instead of the browser preview
 *   --backend-only  leave out the app
 *   --scratch       use an emptied database, data directory and Redis prefix, all named after API_PORT
 */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces, tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const LOOPBACK_ADDRESS = '127.0.0.1';
const DEFAULT_PORTS = {
  API_PORT: 8000,
  MAIL_CATCHER_PORT: 8025,
  SMTP_PORT: 1025,
  APP_PORT: 8081,
};
const KILL_TIMEOUT_MS = 3000;
const HEALTH_POLL_INTERVAL_MS = 250;
const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

type PortName = keyof typeof DEFAULT_PORTS;

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    'backend-only': { type: 'boolean', default: false },
    scratch: { type: 'boolean', default: false },
  },
});

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function getPort(name: PortName): number {
  return Number(process.env[name] ?? DEFAULT_PORTS[name]);
}

async function checkPortIsFree(name: PortName, host: string): Promise<void> {
  try {
    const server = createServer().listen(getPort(name), host);
    await once(server, 'listening');
    server.close();
  } catch {
    exitWithError(
      `Cannot listen on ${host}:${getPort(name)}. Stop what uses the port, or set ${name}.`,
    );
  }
}

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return (
    process.env.LAN_ADDRESS ??
    address ??
    exitWithError(
      "No local network was found. Connect to the phone's network, or set LAN_ADDRESS.",
    )
  );
}

function createScratchEnvironment(): Record<string, string> {
  const name = `chimeway_scratch_${getPort('API_PORT')}`;
  const databaseUrl = new URL(
    process.env.DATABASE_URL ?? 'postgresql:///chimeway',
  );
  databaseUrl.pathname = `/${name}`;
  return {
    DATABASE_URL: databaseUrl.href,
    DATA_DIRECTORY: path.join(tmpdir(), name),
    REDIS_KEY_PREFIX: `${name}_${Date.now()}`,
  };
}

function createServerEnvironment(): NodeJS.ProcessEnv {
  const previewOrigins = ['localhost', LOOPBACK_ADDRESS].map(
    (host) => `http://${host}:${getPort('APP_PORT')}`,
  );
  return {
    ...process.env,
    ENVIRONMENT: 'development',
    CORS_ORIGINS: process.env.CORS_ORIGINS ?? JSON.stringify(previewOrigins),
    SMTP_PORT: String(getPort('SMTP_PORT')),
    PYTHONUNBUFFERED: '1',
    DATA_DIRECTORY: path.resolve(
      process.env.INIT_CWD ?? '.',
      process.env.DATA_DIRECTORY ?? path.join(SERVER_DIRECTORY, 'data'),
    ),
    ...(options.scratch && createScratchEnvironment()),
  };
}

function prepareBackend(env: NodeJS.ProcessEnv): void {
  if (!existsSync(PYTHON_PATH)) {
    exitWithError(
      "The server's packages are missing. Run `cd server && uv venv && uv pip sync requirements.lock`.",
    );
  }
  const args = ['-m', 'dev.prepare', ...(options.scratch ? ['--reset'] : [])];
  const { status } = spawnSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

function listBackendCommands(host: string, env: NodeJS.ProcessEnv) {
  const reloadOption = options['backend-only'] ? '' : '--reload';
  const beatOptions = '--beat --schedule "$DATA_DIRECTORY/schedule"';
  const hostOption = options.phone ? `--http-host ${host}` : '';
  const mailPorts = `--smtp-port ${getPort('SMTP_PORT')} --http-port ${getPort('MAIL_CATCHER_PORT')}`;
  const commands = {
    api: `.venv/bin/chimeway serve --host ${host} --port ${getPort('API_PORT')} ${reloadOption}`,
    jobs: `.venv/bin/celery --quiet --app chimeway.worker worker --concurrency 1 ${beatOptions}`,
    mail: `.venv/bin/python -m dev.mail_catcher ${mailPorts} ${hostOption}`,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `exec ${command}`,
    cwd: SERVER_DIRECTORY,
    env,
  }));
}

function createAppCommand(host: string) {
  const target = options.phone ? '--dev-client --lan' : '--web --localhost';
  return {
    name: 'app',
    command: `exec node_modules/.bin/expo start dev ${target} --port ${getPort('APP_PORT')}`,
    cwd: ROOT_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_URL: `http://${host}:${getPort('API_PORT')}`,
      EXPO_PUBLIC_MAIL_CATCHER_URL: `http://${host}:${getPort('MAIL_CATCHER_PORT')}`,
      ...(options.phone && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      // Expo contacts no service and downloads no debugger.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  };
}

/** Each process gets Ctrl-C from both the terminal and concurrently, and prints a traceback for the second. */
function createOutputUntilInterrupt(): PassThrough {
  const output = new PassThrough();
  output.pipe(process.stdout);
  process.once('SIGINT', () => output.unpipe().resume());
  return output;
}

async function printAppAddressWhenReady(host: string): Promise<void> {
  const healthUrl = `http://${host}:${getPort('API_PORT')}/health`;
  while (!(await fetch(healthUrl).catch(() => undefined))?.ok) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(
    options.phone
      ? `\nReady. Open http://${host}:${getPort('APP_PORT')} in the development build.\n`
      : `\nReady. Open http://localhost:${getPort('APP_PORT')} in a browser.\n`,
  );
}

async function runDevelopmentStack(): Promise<void> {
  const host = options.phone ? findLanAddress() : LOOPBACK_ADDRESS;
  await checkPortIsFree('API_PORT', host);
  await checkPortIsFree('MAIL_CATCHER_PORT', host);
  await checkPortIsFree('SMTP_PORT', LOOPBACK_ADDRESS);
  if (!options['backend-only']) await checkPortIsFree('APP_PORT', host);

  const serverEnvironment = createServerEnvironment();
  prepareBackend(serverEnvironment);

  const appCommands = options['backend-only'] ? [] : [createAppCommand(host)];
  if (!options['backend-only']) void printAppAddressWhenReady(host);
  await concurrently(
    [...listBackendCommands(host, serverEnvironment), ...appCommands],
    {
      prefixColors: ['auto'],
      outputStream: createOutputUntilInterrupt(),
      padPrefix: true,
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MS,
    },
  ).result.catch(() => process.exit(1));
}

void runDevelopmentStack();
