import { expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { renderCodeEmail } from '../../src/auth/codeEmail.js';
import { createSmtpMailer } from '../../src/auth/mailer.js';

const EMAIL = {
  to: 'ana@example.com',
  ...renderCodeEmail({ code: '012345', language: 'es', purpose: 'sign_in', lifetimeMinutes: 10 }),
};

async function createMailerWithSink(onEmail) {
  const sink = await startSmtpSink(onEmail);
  onTestFinished(sink.close);
  return createSmtpMailer(sink.url, 'Bitepin <hello@example.com>');
}

it('delivers an email over SMTP', async () => {
  const onEmail = vi.fn();
  const mailer = await createMailerWithSink(onEmail);

  await mailer.sendEmail(EMAIL);

  expect(onEmail).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ to: EMAIL.to, subject: '012345 es tu código de Bitepin' }),
  );
});

it('rejects when the SMTP server refuses the email', async () => {
  const mailer = await createMailerWithSink(() => {
    throw new Error('Mailbox full');
  });

  await expect(mailer.sendEmail(EMAIL)).rejects.toThrow('Mailbox full');
});
