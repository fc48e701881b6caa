/** Export the iOS and Android bundles of the production entry, inspect them, and run prebuild. */
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import logins from '../logins.json';
import { ROOT_DIRECTORY } from './environment';
import { EXPO_ENVIRONMENT } from './processes.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'react-native.config.js', 'assets'];

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'floodlit-native-'));
const exportDirectory = path.join(temporaryDirectory, 'export');
const runCommand = execa({
  preferLocal: true,
  stdio: 'inherit',
  // TMPDIR gives Metro an empty cache, which holds no address inlined by another export.
  env: {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: 'https://api.example.org',
    TMPDIR: temporaryDirectory,
  },
});

async function exportBundles(): Promise<void> {
  // The Hermes compiler ships for Linux on x64 only.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runCommand`expo export ${platformFlags} ${bytecodeFlags} --source-maps external --output-dir ${exportDirectory}`;
}

async function inspectBundle(platform: string): Promise<void> {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`directory=${directory} has no source map`);
  const bundle = await readFile(path.join(directory, path.basename(mapName, '.map')));
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(path.join(directory, mapName), 'utf8'),
  );

  if (bundle.length > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${bundle.length} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
  const modulePaths = sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
  if (!modulePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const forbiddenEntries = [
    ...modulePaths.filter((modulePath) => /^\/(dev|e2e|test)\//.test(modulePath)),
    ...Object.values(logins)
      .flatMap(({ email, password }) => [email, password])
      .filter((credential) => bundle.includes(credential)),
  ];
  if (forbiddenEntries.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenEntries.join(', ')}`);
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, no stand-in or test login`);
}

async function runPrebuild(): Promise<void> {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  for (const input of PREBUILD_INPUTS) {
    await cp(input, path.join(projectDirectory, input), { recursive: true });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runCommand({ cwd: projectDirectory })`expo prebuild --no-install`;
}

try {
  await runPrebuild();
  await exportBundles();
  for (const platform of PLATFORMS) await inspectBundle(platform);
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
