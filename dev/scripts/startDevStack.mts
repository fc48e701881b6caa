import { networkInterfaces } from 'node:os';

import logins from '../logins.json';
import { DATABASE_URL, getPort, LOOPBACK_HOST, REDIS_URL } from './environment';
import {
  buildApiCommand,
  buildMetroCommand,
  buildServerCommand,
  buildWorkerCommand,
  requireFreePorts,
  runPython,
  runUntilExit,
} from './processes.mjs';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

const apiPort = getPort('API_PORT', 8000);
const metroPort = getPort('METRO_PORT', 8081);
const previewPort = getPort('PREVIEW_PORT', 8090);
// On a phone, localhost is the phone itself, so it needs this computer's LAN address.
const publicHost = process.env.DEV_HOST || findLanAddress() || LOOPBACK_HOST;
const isLoopbackOnly = publicHost === LOOPBACK_HOST;
const publicUrl = `http://${publicHost}:${apiPort}`;
const loopbackUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
const serverEnvironment = { DATABASE_URL, REDIS_URL, PUBLIC_URL: publicUrl };

await requireFreePorts({ API_PORT: apiPort, METRO_PORT: metroPort, PREVIEW_PORT: previewPort });
await runPython(['-m', 'dev.prepare', ...process.argv.slice(2)], serverEnvironment);

console.log(`
Floodlit is starting. Press Ctrl-C to stop it.

  Browser preview    http://localhost:${previewPort}
  Development build  http://${publicHost}:${metroPort}
  API                ${publicUrl}
  Caught mail        ${loopbackUrl}/dev/mail?to=${logins.player.email}
`);
console.table(logins);

await runUntilExit([
  buildApiCommand(`${isLoopbackOnly ? LOOPBACK_HOST : '0.0.0.0'}:${apiPort}`, serverEnvironment),
  buildWorkerCommand(serverEnvironment),
  buildServerCommand('beat', 'celery -q -A dev.worker beat', serverEnvironment),
  buildMetroCommand(
    'phone',
    `--dev-client --port ${metroPort} --host ${isLoopbackOnly ? 'localhost' : 'lan'}`,
    publicUrl,
  ),
  buildMetroCommand('preview', `dev/preview --port ${previewPort} --host localhost`, loopbackUrl),
]);
