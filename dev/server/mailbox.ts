import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/mail/mailer';

export interface Mailbox {
  /** For the server's SMTP_URL. */
  url: string;
  /** Newest first. */
  messages(): Mail[];
  /** The six digits of the latest mail to this address. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it is sent and delivers nothing. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: Mail[] = [];
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) messages.unshift({ to: address, subject, text });
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve, reject) => {
    sink.on('error', reject).listen(0, '127.0.0.1', resolve);
  });

  return {
    url: `smtp://127.0.0.1:${(sink.server.address() as AddressInfo).port}`,
    messages: () => [...messages],
    codeFor(email) {
      const latest = messages.find(({ to }) => to === email.trim().toLowerCase());
      const code = latest?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise(resolve => sink.close(resolve)),
  };
}
