import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/auth/mailer.js';

const CODE_PATTERN = /\b\d{6}\b/;

export interface ReceivedEmail extends Email {
  code: string | undefined;
}

interface SmtpSink {
  url: string;
  close(): Promise<void>;
}

export function findCode(subject: string): string | undefined {
  return CODE_PATTERN.exec(subject)?.[0];
}

async function parseEmail(stream: Readable): Promise<ReceivedEmail> {
  const { to, subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text, html, code: findCode(subject) };
}

/** Starts an SMTP server on an ephemeral loopback port that passes each message to `onEmail`. */
export async function startSmtpSink(onEmail: (email: ReceivedEmail) => void): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseEmail(stream)
        .then(onEmail)
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
