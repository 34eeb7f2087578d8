// The development entry point: the API with demo data, the browser preview and,
// with --metro, the bundler for phones.

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runEntryPoint } from '@hereabouts/server/config/StartupError';
import { createServer as createViteServer } from 'vite';
import { getDemoEmail, TEST_LOGINS } from './previewContract';
import { createViteConfig } from './previewServer/viteConfig';
import { refreshDemoData } from './server/demo/refreshDemoData';
import { startDevServer } from './server/startDevServer';
import { DATA_DIRECTORY, getLoopbackUrl, readFreePort } from './settings';
import { getDevDatabaseUrl } from './standIns/databases';

/** Resolves when Metro exits, which it also does when it reads Ctrl-C itself. */
function runMetro(port: number): Promise<unknown> {
  const require = createRequire(import.meta.url);
  const metro = fork(
    path.join(require.resolve('react-native/package.json'), '../cli.js'),
    ['start', '--port', String(port)],
    { cwd: path.join(import.meta.dirname, '../packages/mobile'), execArgv: [] }
  );
  process.on('exit', () => metro.kill());
  return once(metro, 'exit');
}

function printSummary(ports: Record<string, number | null>) {
  console.log('\nHereabouts is running. Ctrl-C stops it.\n');
  for (const [name, port] of Object.entries(ports)) {
    if (port) console.log(`  ${name.padEnd(9)}${getLoopbackUrl(port)}`);
  }
  console.log('\nTest logins (sign-in codes are printed here):\n');
  for (const { handle, role } of TEST_LOGINS) {
    console.log(`  ${getDemoEmail(handle).padEnd(29)}${role}`);
  }
  console.log();
}

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { metro: { type: 'boolean' } } });
  const apiPort = await readFreePort('PORT', 3000);
  const controlPort = await readFreePort('CONTROL_PORT', 3001);
  const previewPort = await readFreePort('PREVIEW_PORT', 5173);
  const metroPort = values.metro
    ? await readFreePort('RCT_METRO_PORT', 8081)
    : null;

  console.log(
    'Preparing the database. The first start also loads the gazetteer.'
  );
  const server = await startDevServer({
    databaseUrl: getDevDatabaseUrl(),
    photoDirectory: path.join(DATA_DIRECTORY, 'photos'),
    apiPort,
    controlPort,
  });
  await refreshDemoData(server.dependencies);

  const preview = await createViteServer(
    createViteConfig('development', { apiPort, controlPort, previewPort })
  );
  await preview.listen();
  printSummary({ Preview: previewPort, API: apiPort, Metro: metroPort });

  await new Promise(resolve => {
    // npm forwards Ctrl-C, so the signal can arrive more than once.
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    if (metroPort) void runMetro(metroPort).then(resolve);
  });
  await preview.close();
  await server.stop();
  process.exit();
});
