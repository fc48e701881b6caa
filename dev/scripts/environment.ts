import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__filename, '../../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const LOOPBACK_HOST = '127.0.0.1';

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///floodlit';
export const REDIS_URL = process.env.REDIS_URL || `redis://${LOOPBACK_HOST}:6379/0`;

export function getPort(variableName: string, defaultPort: number): number {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName}=${process.env[variableName]} is not a port from 1 to 65535`);
  }
  return port;
}

/** Return DATABASE_URL with `_${suffix}` appended to the database name. */
export function deriveDatabaseUrl(suffix: string): string {
  return DATABASE_URL.replace(/(?=\?|$)/, `_${suffix}`);
}

export const E2E_API_PORT = getPort('E2E_API_PORT', 8100);
export const E2E_PREVIEW_PORT = getPort('E2E_PREVIEW_PORT', 8190);
export const E2E_API_URL = `http://${LOOPBACK_HOST}:${E2E_API_PORT}`;
export const E2E_PREVIEW_URL = `http://localhost:${E2E_PREVIEW_PORT}`;
