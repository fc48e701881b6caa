import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { execa } from 'execa';

import { LOOPBACK_HOST, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';

type Environment = Record<string, string>;

export const EXPO_ENVIRONMENT: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function getPythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    exitWithError('server/.venv does not exist. Run `poetry -C server install` first.');
  }
  return pythonPath;
}

/** Run the server's Python to completion. On failure, exit with its exit code. */
export async function runPython(args: string[], env: Environment): Promise<void> {
  const options = { cwd: SERVER_DIRECTORY, env, stdio: 'inherit', reject: false } as const;
  const { failed, exitCode } = await execa(getPythonPath(), args, options);
  if (failed) process.exit(exitCode ?? 1);
}

/** Exit unless every port is free. `ports` is keyed by the variable that overrides the port. */
export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    await new Promise((resolve) => {
      const server = createServer()
        .once('error', () =>
          exitWithError(`Port ${port} is in use. Stop its process or set ${variableName}.`),
        )
        .listen(port, LOOPBACK_HOST, () => server.close(resolve));
    });
  }
}

export function buildServerCommand(
  name: string,
  command: string,
  env: Environment,
): ConcurrentlyCommandInput {
  return { name, command: `.venv/bin/python -m ${command}`, cwd: SERVER_DIRECTORY, env };
}

export function buildApiCommand(bindAddress: string, env: Environment): ConcurrentlyCommandInput {
  const options = '-k gevent --reload --no-control-socket --graceful-timeout 1 --timeout 120';
  return buildServerCommand('api', `gunicorn ${options} -b ${bindAddress} dev.wsgi:app`, env);
}

export function buildWorkerCommand(env: Environment): ConcurrentlyCommandInput {
  return buildServerCommand('worker', 'celery -q -A dev.worker worker --pool solo', env);
}

export function buildMetroCommand(
  name: string,
  args: string,
  apiUrl: string,
): ConcurrentlyCommandInput {
  // Headless Metro neither downloads the desktop debugger nor advertises itself over mDNS.
  const env = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_API_URL: apiUrl };
  return { name, command: `node_modules/.bin/expo start ${args}`, cwd: ROOT_DIRECTORY, env };
}

/** Run the commands until one exits or a signal arrives, then stop all of them. */
export async function runUntilExit(commands: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
    padPrefix: true,
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
}
