import type { ComponentType } from 'react';
import type { Clock } from '../../../src/platform/clock';
import type { Switches } from '../switches';

/** What each stand-in may build on. */
export interface PhoneParts {
  /** Prefix anything kept in the browser's storage with this. */
  name: string;
  serverUrl: string;
  clock: Clock;
  switches: Switches;
}

export interface StandIn<Port> {
  port: Port;
  /** Drawn over the app, as the phone's system would. */
  Overlay?: ComponentType;
  /** A `<section>` of the panel. */
  Controls?: ComponentType;
}
