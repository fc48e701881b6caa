/** Rewrite server/openapi.json and the generated client. With --check, fail if either was stale. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { execa } from 'execa';

import { SERVER_DIRECTORY } from './environment';
import { exitWithError, getPythonPath } from './processes.mjs';
import { referenceSocketPayloads } from './socketPayloads.mjs';

const SCHEMA_PATH = 'server/openapi.json';
const GENERATOR_INPUT_PATH = 'node_modules/.cache/floodlit/openapi.json';
const CLIENT_PATH = 'src/shared/api/generated.ts';

function readGeneratedFiles(): string[] {
  return [SCHEMA_PATH, CLIENT_PATH].map((filePath) =>
    existsSync(filePath) ? readFileSync(filePath, 'utf8') : '',
  );
}

const previousContents = readGeneratedFiles();
const schemaProcess = execa(getPythonPath(), ['-m', 'floodlit.openapi'], {
  cwd: SERVER_DIRECTORY,
  stderr: 'inherit',
  stripFinalNewline: false,
});
// Loaded after the subprocess starts, because each takes seconds.
const { generateEndpoints } = await import('@rtk-query/codegen-openapi');
const documentJson = (await schemaProcess).stdout;
writeFileSync(SCHEMA_PATH, documentJson);
mkdirSync(dirname(GENERATOR_INPUT_PATH), { recursive: true });
writeFileSync(GENERATOR_INPUT_PATH, referenceSocketPayloads(documentJson));

await generateEndpoints({
  schemaFile: GENERATOR_INPUT_PATH,
  outputFile: CLIENT_PATH,
  apiFile: './src/shared/api/baseApi.ts',
  apiImport: 'baseApi',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  useUnknown: true,
  prettierConfigFile: '.prettierrc.json',
});

const isStale = readGeneratedFiles().some((content, index) => content !== previousContents[index]);
if (isStale && process.argv.includes('--check')) {
  exitWithError(`${SCHEMA_PATH} or ${CLIENT_PATH} was stale. Commit the regenerated files.`);
}
