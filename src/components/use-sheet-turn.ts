import { useLayoutEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { uptime } from '../services/slices';

/** iOS drops a modal that is presented while another is being dismissed, and the page stays blocked. */
const DISMISSAL_MS = Platform.OS === 'ios' ? 150 : 0;

let clearAt = 0;

/** Whether a new sheet may show yet. It first puts away the keyboard of the page beneath. */
export function useSheetTurn(): boolean {
  const [mayShow, setMayShow] = useState(false);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    const show = () => setMayShow(true);
    const wait = clearAt - uptime();
    const timer = wait > 0 ? setTimeout(show, wait) : undefined;
    if (timer === undefined) show();
    return () => {
      clearTimeout(timer);
      clearAt = uptime() + DISMISSAL_MS;
    };
  }, []);
  return mayShow;
}
