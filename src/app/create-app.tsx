import { useEffect } from 'react';
import { useStore } from 'zustand';
import { startHealthImport } from '../features/connections/start';
import { startPush } from '../features/notes/start';
import { startReminders } from '../features/reminders/start';
import { startCareCache } from '../features/roster/start';
import type { Ports } from '../platform/ports';
import { createServices } from '../services/create-services';
import { CrashNet } from './CrashNet';
import { followLinks } from './links';
import { Providers } from './Providers';
import { RootStack } from './RootStack';

/**
 * Builds the app on the given outside world. Background work starts here and not in a component,
 * because the system may wake the app for a notification's button without mounting any screen.
 */
export function createApp(ports: Ports) {
  const services = createServices(ports);
  for (const start of [startReminders, startPush, startCareCache, startHealthImport])
    start(services);
  const links = followLinks(ports);

  function Root() {
    const started = useStore(services.session.state, ({ status }) => status !== 'starting');
    // Outside the crash net, or a first screen that fails would stay behind the splash.
    useEffect(() => {
      if (started) ports.device.hideSplash();
    }, [started]);
    // On Android the process outlives its screens, so each new set may have a link of its own.
    useEffect(() => links.openLaunchLink(), []);
    return (
      <Providers services={services}>
        <CrashNet>
          <RootStack onReady={links.openWaiting} />
        </CrashNet>
      </Providers>
    );
  }
  return { Root, services };
}
