import { useEffect } from 'react';
import { usePorts } from '../services/services-context';

/** Speaks text as it appears or changes. It stands in for `aria-live`, which iOS ignores. */
export function useAnnouncement(text: string | undefined): void {
  const { device } = usePorts();
  useEffect(() => {
    if (text && device.os === 'ios') device.announce(text);
  }, [text, device]);
}
