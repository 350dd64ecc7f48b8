import { useCallback, useEffect, useRef, useState } from 'react';
import { usePorts } from '../services/services-context';

type CameraState = 'asking' | 'granted' | 'denied' | 'failed';

/** Asks for the camera when the screen opens, and again on return from the system settings. */
export function useCameraAccess() {
  const { camera, device } = usePorts();
  const [state, setState] = useState<CameraState>('asking');
  const sentToSettings = useRef(false);

  const fail = useCallback(() => setState('failed'), []);
  const ask = useCallback(() => void camera.requestAccess().then(setState, fail), [camera, fail]);
  useEffect(ask, [ask]);

  // Android's own prompt also leaves the foreground, so asking on every return would never end.
  useEffect(
    () =>
      device.onForeground(foreground => {
        if (!foreground || !sentToSettings.current) return;
        sentToSettings.current = false;
        ask();
      }),
    [device, ask],
  );

  return {
    state,
    ask,
    /** Hand this to the camera view's `onError`. */
    fail,
    openSettings() {
      sentToSettings.current = true;
      void device.openSettings();
    },
  };
}
export type CameraAccess = ReturnType<typeof useCameraAccess>;
