import { assistantSettings } from './assistant-settings';
import { seedDemo } from './demo/seed-demo';
import { startLocalServer } from './server/start-server';
import { startWorkbench } from './workbench/start-workbench';
import { liveWebApp } from './workbench/web-app';

const PORT = Number(process.env.PORT ?? 5173);

async function start() {
  const server = await startLocalServer({
    databaseName: 'daykeel_dev',
    settings: assistantSettings(),
  });
  console.log('Bringing the demo accounts up to today…');
  await seedDemo(server, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const workbench = await startWorkbench(server, liveWebApp, PORT);
  console.log(
    `\nDaykeel is running at ${workbench.url}\nIts API is at ${workbench.url}/api/direct\n`,
  );

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      workbench.stop();
      void server.stop().finally(() => process.exit());
    });
  }
}

start().catch((error: Error) => {
  console.error(error.stack);
  process.exit(1);
});
