import type { Unsubscribe } from './subscription';

/** A notification shown at once, such as for a note from the care team. */
export interface Notice {
  /** Showing an id again replaces the earlier notice. */
  id: string;
  title: string;
  body: string;
  /** The `daykeel://` link that a tap opens. */
  link: string;
}

export interface Reminders {
  showNotice(notice: Notice): Promise<void>;
  /** Reports the link of each tapped notification, the one that started the app included. */
  onOpen(listener: (link: string) => void): Unsubscribe;
}
