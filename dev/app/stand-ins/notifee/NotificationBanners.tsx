import { useStore } from 'zustand';
import './notification-banners.css';
import type { NotificationSystem } from './notification-system';

/** Older ones appear as these are dealt with, so that the app stays in view. */
const BANNERS = 2;

export function NotificationBanners({ system }: { system: NotificationSystem }) {
  const shown = useStore(system.state, state => state.shown);
  if (shown.length === 0) return null;
  return (
    <section className="notifications" aria-label="Notifications">
      {shown
        .slice(-BANNERS)
        .reverse()
        .map(({ notification }) => {
          const { title, body, buttons } = system.read(notification);
          return (
            <article key={notification.id} aria-label={title} dir="auto">
              <button className="message" onClick={() => system.tap(notification)}>
                <strong>{title}</strong> {body}
              </button>
              <button
                className="dismiss"
                aria-label="Swipe away"
                onClick={() => system.swipeAway(notification)}
              >
                ×
              </button>
              {buttons.length > 0 && (
                <div className="actions">
                  {buttons.map(button => (
                    <button key={button.id} onClick={() => system.press(notification, button.id)}>
                      {button.title}
                    </button>
                  ))}
                </div>
              )}
            </article>
          );
        })}
    </section>
  );
}
