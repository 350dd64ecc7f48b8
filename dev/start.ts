import { assistantSettings } from './assistant-settings';
import { seedDemo } from './demo/seed-demo';
import { startGateway } from './gateway/start-gateway';
import { startLocalServer } from './server/start-server';
import { startWorkbench } from './workbench/start-workbench';
import { liveWebApp } from './workbench/web-app';

const PORT = Number(process.env.PORT ?? 5173);

async function start() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const gateway = await startGateway(timeZone);
  const server = await startLocalServer({
    databaseName: 'daykeel_dev',
    settings: { ...assistantSettings(), ...gateway.settings },
  });
  gateway.serve(server);
  console.log('Bringing the demo accounts up to today…');
  await seedDemo(server, timeZone);
  const workbench = await startWorkbench(server, liveWebApp, PORT);
  console.log(
    `\nDaykeel is running at ${workbench.url}\nIts API is at ${workbench.url}/api/direct\nThe stand-in wearable accounts are at ${gateway.url}\n`,
  );

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      workbench.stop();
      gateway.stop();
      void server.stop().finally(() => process.exit());
    });
  }
}

start().catch((error: Error) => {
  console.error(error.stack);
  process.exit(1);
});
