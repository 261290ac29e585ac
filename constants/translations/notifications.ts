import { inBothLanguages } from './inBothLanguages';

export const notifications = inBothLanguages(
  {
    title: 'Notifications',
    group: 'Messages',
    arrived: { channel: 'New message in a channel', direct: 'New direct message' },
    mentioned: 'You were mentioned in a channel',
    reply: 'Reply',
    send: 'Send',
    replyWaiting: 'Your reply has not been sent yet. Open the app to check it.',
    modeLabel: 'Notify me of',
    modes: { all: 'All messages', mentions: 'Mentions and direct messages', off: 'Nothing' },
    summaries: { all: 'All messages', mentions: 'Mentions and direct messages', off: 'Off' },
    privacy:
      'A notification never shows a name or what was written. To silence one conversation, mute it in its details. These choices apply to this device.',
    allow: 'Allow notifications',
    openSettings: 'Open settings',
    permission: {
      askable: 'This device has not allowed notifications yet.',
      blocked: 'Notifications are blocked. Allow them in the settings of your phone or browser.',
      unsupported: 'This browser cannot show notifications.',
    },
    closedTitle: 'When the app is closed',
    closed:
      'No outside service hears of your messages, so nothing can wake the app. A phone checks now and then, every 15 minutes at best, and not at all after you swipe the app away on an iPhone. A browser notifies only while its tab is open. For anything urgent, call.',
  },
  {
    title: 'Mitteilungen',
    group: 'Nachrichten',
    arrived: { channel: 'Neue Nachricht in einem Kanal', direct: 'Neue Direktnachricht' },
    mentioned: 'Sie wurden in einem Kanal erwähnt',
    reply: 'Antworten',
    send: 'Senden',
    replyWaiting: 'Ihre Antwort wurde noch nicht gesendet. Öffnen Sie die App, um nachzusehen.',
    modeLabel: 'Mitteilen bei',
    modes: { all: 'Allen Nachrichten', mentions: 'Erwähnungen und Direktnachrichten', off: 'Nichts' },
    summaries: { all: 'Alle Nachrichten', mentions: 'Erwähnungen und Direktnachrichten', off: 'Aus' },
    privacy:
      'Eine Mitteilung zeigt nie einen Namen oder den Inhalt. Eine einzelne Unterhaltung schalten Sie in ihren Details stumm. Diese Auswahl gilt für dieses Gerät.',
    allow: 'Mitteilungen erlauben',
    openSettings: 'Einstellungen öffnen',
    permission: {
      askable: 'Dieses Gerät erlaubt noch keine Mitteilungen.',
      blocked:
        'Mitteilungen sind gesperrt. Erlauben Sie sie in den Einstellungen Ihres Telefons oder Browsers.',
      unsupported: 'Dieser Browser kann keine Mitteilungen zeigen.',
    },
    closedTitle: 'Wenn die App geschlossen ist',
    closed:
      'Kein fremder Dienst erfährt von Ihren Nachrichten, deshalb kann nichts die App wecken. Ein Telefon sieht ab und zu nach, bestenfalls alle 15 Minuten, und gar nicht, wenn Sie die App auf einem iPhone weggewischt haben. Ein Browser meldet sich nur, solange sein Tab offen ist. Rufen Sie an, wenn es dringend ist.',
  },
);
