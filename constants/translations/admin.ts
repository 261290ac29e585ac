import { inBothLanguages } from './inBothLanguages';

export const admin = inBothLanguages(
  {
    title: 'Admin',
    invite: {
      title: 'Invite colleagues',
      field: 'Email addresses',
      hint: 'Type one address, or paste a list from an email or a spreadsheet.',
      action: 'Invite',
      none: 'Enter at least one email address, like name@school.org.',
      tooMany: (most: number): string => `Invite at most ${most} addresses at once.`,
      invited: (count: number): string => `${count} invited.`,
      members: (emails: string): string => `Already in this school: ${emails}.`,
      repeats: (emails: string): string => `Listed more than once: ${emails}.`,
      invalid: (texts: string): string => `Not a valid address: ${texts}`,
    },
    pending: {
      title: 'Pending invitations',
      until: (date: string): string => `Valid until ${date}`,
      mailFailed: 'The email could not be sent',
      revoke: 'Revoke',
      revokeOf: (email: string): string => `Revoke ${email}`,
    },
    staff: {
      title: 'Staff',
      administrator: 'Administrator',
      remove: 'Remove',
      removeOf: (name: string): string => `Remove ${name}`,
      question: (name: string): string => `Remove ${name}?`,
      warning:
        'They lose access at once, and this school’s messages and photos are erased from their devices. Colleagues keep the messages that they received.',
      removed: (name: string): string => `${name} was removed.`,
    },
  },
  {
    title: 'Verwaltung',
    invite: {
      title: 'Kollegium einladen',
      field: 'E-Mail-Adressen',
      hint: 'Geben Sie eine Adresse ein oder fügen Sie eine Liste aus einer E-Mail oder Tabelle ein.',
      action: 'Einladen',
      none: 'Geben Sie mindestens eine E-Mail-Adresse wie name@schule.de ein.',
      tooMany: (most) => `Laden Sie höchstens ${most} Adressen auf einmal ein.`,
      invited: (count) => `${count} eingeladen.`,
      members: (emails) => `Schon an dieser Schule: ${emails}.`,
      repeats: (emails) => `Mehrfach aufgeführt: ${emails}.`,
      invalid: (texts) => `Keine gültige Adresse: ${texts}`,
    },
    pending: {
      title: 'Offene Einladungen',
      until: (date) => `Gültig bis ${date}`,
      mailFailed: 'Die E-Mail konnte nicht gesendet werden',
      revoke: 'Zurückziehen',
      revokeOf: (email) => `Zurückziehen: ${email}`,
    },
    staff: {
      title: 'Kollegium',
      administrator: 'Verwaltung',
      remove: 'Entfernen',
      removeOf: (name) => `${name} entfernen`,
      question: (name) => `${name} entfernen?`,
      warning:
        'Die Person verliert sofort den Zugang, und die Nachrichten und Fotos dieser Schule werden von ihren Geräten gelöscht. Das Kollegium behält die erhaltenen Nachrichten.',
      removed: (name) => `${name} wurde entfernt.`,
    },
  },
);
