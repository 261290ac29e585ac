import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { SECOND } from '@/constants/limits';
import type { Settings } from '../settings';
import type { Letter } from './texts';

export type Mail = Letter & { to: string };
export type MailTransport = (mail: Mail) => Promise<void>;

const DEFAULT_SENDER = 'School Staff Messaging <no-reply@localhost>';
const TIMEOUTS = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 30 * SECOND };

export function mailTransportFor(
  { SMTP_URL, MAIL_FROM = DEFAULT_SENDER, DATA_DIR }: Settings,
  print: (text: string) => void,
): MailTransport {
  const envelope = {
    from: MAIL_FROM,
    textEncoding: 'quoted-printable',
    headers: { 'Auto-Submitted': 'auto-generated' },
  } as const;

  if (SMTP_URL) {
    const smtp = createTransport({ url: SMTP_URL, ...TIMEOUTS });
    return async (mail) => void (await smtp.sendMail({ ...envelope, ...mail }));
  }

  const composer = createTransport({ streamTransport: true, buffer: true });
  const outbox = join(DATA_DIR, 'outbox');
  return async (mail) => {
    const { message } = await composer.sendMail({ ...envelope, ...mail });
    const path = join(outbox, `${Date.now()}-${randomUUID()}`);
    await mkdir(outbox, { recursive: true, mode: 0o700 });
    // Whoever watches the folder must never see half a mail.
    await writeFile(`${path}.part`, message, { mode: 0o600 });
    await rename(`${path}.part`, `${path}.eml`);
    print(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}`);
  };
}
