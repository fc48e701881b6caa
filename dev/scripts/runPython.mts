/** Run the server's Python with the given arguments and the default service addresses. */
import { DATABASE_URL, REDIS_URL } from './environment';
import { runPython } from './processes.mjs';

await runPython(process.argv.slice(2), { DATABASE_URL, REDIS_URL });
