import { useEffect, useState } from 'react';
import { useAnnouncement } from './use-announcement';

/** Announcements queue up, so those that a drag or quick taps pass over are left out. */
const REST = 300;

/** Has VoiceOver speak `text` once it has changed and come to rest, but not as it first appears. */
export function SpokenChange({ text }: { text: string | undefined }) {
  const [rested, setRested] = useState({ text, changed: false });
  useEffect(() => {
    if (text === rested.text) return;
    const timer = setTimeout(() => setRested({ text, changed: true }), REST);
    return () => clearTimeout(timer);
  }, [text, rested.text]);
  useAnnouncement(rested.changed ? rested.text : undefined);
  return null;
}
