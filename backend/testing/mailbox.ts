import type { Mail } from '../mail/transports';

export type TestMail = Mail & { token: string | undefined; code: string | undefined };

/** `token` and `code` are undefined in an invitation. */
export function parseMail(mail: Mail): TestMail {
  return {
    ...mail,
    token: mail.text.match(/\/sign-in#([\w-]{43})/)?.[1],
    code: mail.text.match(/^[0-9A-Z]{5}-[0-9A-Z]{5}\b/m)?.[0],
  };
}
