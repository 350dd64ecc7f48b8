import { createServer, stopServer } from './create-server';
import { productionPorts } from './ports';
import { readSettings } from './settings';

async function main() {
  const settings = readSettings(process.env);
  const app = await createServer({ settings, ports: productionPorts(settings) });
  await app.listen(settings.PORT, settings.HOST);

  await new Promise(resolve => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await stopServer(app);
}

main().then(
  () => process.exit(0),
  (error: NodeJS.ErrnoException) => {
    console.error(`Daykeel cannot run. ${error.message || error.code}`);
    process.exit(1);
  },
);
