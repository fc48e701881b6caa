/**
 * Start the processes that the end-to-end tests drive. Each argument names one part:
 *   server  the API and worker, on a freshly seeded database of their own
 *   metro   the preview from Metro, which picks up edits
 *   export  the preview as a static production export
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { ConcurrentlyCommandInput } from 'concurrently';
import { execa } from 'execa';

import {
  deriveDatabaseUrl,
  E2E_API_PORT,
  E2E_API_URL,
  E2E_PREVIEW_PORT,
  LOOPBACK_HOST,
  REDIS_URL,
  ROOT_DIRECTORY,
} from './environment';
import {
  buildApiCommand,
  buildMetroCommand,
  buildWorkerCommand,
  exitWithError,
  EXPO_ENVIRONMENT,
  requireFreePorts,
  runPython,
  runUntilExit,
} from './processes.mjs';

async function prepareServer(): Promise<ConcurrentlyCommandInput[]> {
  const env = {
    DATABASE_URL: deriveDatabaseUrl('e2e'),
    REDIS_URL,
    REDIS_KEY_PREFIX: 'floodlit-e2e',
    PUBLIC_URL: E2E_API_URL,
    RATELIMIT_ENABLED: 'false',
  };
  await requireFreePorts({ E2E_API_PORT });
  await runPython(['-m', 'dev.prepare', '--reset'], env);
  return [buildApiCommand(`${LOOPBACK_HOST}:${E2E_API_PORT}`, env), buildWorkerCommand(env)];
}

async function prepareMetro(): Promise<ConcurrentlyCommandInput[]> {
  await requireFreePorts({ E2E_PREVIEW_PORT });
  const args = `dev/preview --port ${E2E_PREVIEW_PORT} --host localhost --max-workers 2`;
  return [buildMetroCommand('preview', args, E2E_API_URL)];
}

async function prepareExport(): Promise<ConcurrentlyCommandInput[]> {
  await requireFreePorts({ E2E_PREVIEW_PORT });
  // An export inlines EXPO_PUBLIC_API_URL, but Metro's cache key omits it. Metro keeps its cache
  // under TMPDIR, so each API port gets a directory of its own.
  const cacheDirectory = path.join(ROOT_DIRECTORY, `node_modules/.cache/e2e-${E2E_API_PORT}`);
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/preview/dist');
  await mkdir(cacheDirectory, { recursive: true });
  await execa({
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: E2E_API_URL, TMPDIR: cacheDirectory },
    preferLocal: true,
    stdio: 'inherit',
  })`expo export --platform web --no-minify --output-dir ${outputDirectory} dev/preview`;
  const command = `node_modules/.bin/sirv dev/preview/dist --single --etag --quiet --host localhost --port ${E2E_PREVIEW_PORT}`;
  return [{ name: 'preview', command, cwd: ROOT_DIRECTORY }];
}

const PREPARE_FUNCTIONS: Record<string, () => Promise<ConcurrentlyCommandInput[]>> = {
  server: prepareServer,
  metro: prepareMetro,
  export: prepareExport,
};

const commands = await Promise.all(
  process.argv.slice(2).map((part) => {
    const preparePart =
      PREPARE_FUNCTIONS[part] ?? exitWithError(`part=${part} is not server, metro or export`);
    return preparePart();
  }),
);
await runUntilExit(commands.flat());
