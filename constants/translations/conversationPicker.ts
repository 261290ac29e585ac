import { inBothLanguages } from './inBothLanguages';

export const conversationPicker = inBothLanguages(
  {
    conversations: 'Conversations',
    colleagues: 'Colleagues',
    noMatch: 'No conversation or colleague matches your search.',
    nobody: 'There is nobody to send to yet. Ask your administrator to invite your colleagues.',
    gone: 'You can no longer write in this conversation.',
    chooseOne: 'Choose a conversation',
    to: (title: string): string => `To ${title}`,
    members: (count: number): string => (count === 1 ? '1 member' : `${count} members`),
    send: 'Send',
  },
  {
    conversations: 'Unterhaltungen',
    colleagues: 'Kollegium',
    noMatch: 'Keine Unterhaltung und keine Person passt zu Ihrer Suche.',
    nobody:
      'Es gibt noch niemanden, dem Sie etwas senden können. Bitten Sie Ihre Verwaltung, das Kollegium einzuladen.',
    gone: 'In dieser Unterhaltung können Sie nicht mehr schreiben.',
    chooseOne: 'Ziel wählen',
    to: (title) => `An ${title}`,
    members: (count) => (count === 1 ? '1 Mitglied' : `${count} Mitglieder`),
    send: 'Senden',
  },
);
