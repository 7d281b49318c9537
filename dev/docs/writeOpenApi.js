import { writeFile } from 'node:fs/promises';
import { startTestServer } from '@milepost/test/support/testServer';

const OUTPUT_URL = new URL('../../docs/openapi.json', import.meta.url);

const { server, stopServer } = await startTestServer();
await writeFile(OUTPUT_URL, `${JSON.stringify(server.swagger(), null, 1)}\n`);
await stopServer();
