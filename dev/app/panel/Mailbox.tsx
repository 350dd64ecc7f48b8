import { useEffect, useState } from 'react';
import { devApi } from '../dev-api';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** What the server has sent to the local SMTP sink, newest first. */
export function Mailbox() {
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    const look = () => devApi.get<Mail[]>('/mail').then(({ data }) => setMails(data), console.warn);
    void look();
    const timer = setInterval(look, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <small>Sign-in codes arrive here.</small>}
      {mails.map((mail, index) => (
        <details key={mail.to + mail.text} open={index === 0}>
          <summary>
            {mail.to}: {mail.subject}
          </summary>
          <pre dir="auto">{mail.text.trim()}</pre>
        </details>
      ))}
    </section>
  );
}
