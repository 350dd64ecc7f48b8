import type { Camera } from '../../../src/platform/camera';
import type { PhoneParts, StandIn } from './stand-in';

export function createCameraStandIn({ switches }: PhoneParts): StandIn<Camera> {
  return {
    port: {
      requestAccess: async () => (switches.getState().cameraAllowed ? 'granted' : 'denied'),
      StillView: () => null,
      QrView: () => null,
    },
  };
}
