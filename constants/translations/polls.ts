import { counted } from './counted';
import { inBothLanguages } from './inBothLanguages';

export const polls = inBothLanguages(
  {
    newPoll: 'New poll',
    question: 'Question',
    option: (number: number): string => `Option ${number}`,
    addOption: 'Add option',
    emptyOptionsNote: 'Empty options are left out.',
    multiple: 'Allow several choices',
    closing: 'Set a closing time',
    send: 'Send poll',
    namesNote: 'Everyone in this conversation sees who voted for what.',
    problems: {
      question: 'Enter a question.',
      option: 'Enter at least two options.',
      repeat: 'This option is already there.',
      incomplete: 'Enter a whole date and time.',
      past: 'Choose a time that is still to come.',
      above: 'Check the marked fields above.',
    },
    chooseOne: 'Choose one',
    chooseAny: 'Choose one or more',
    closes: (moment: string): string => `Closes: ${moment}`,
    closed: (moment: string): string => `Closed: ${moment}`,
    votes: (count: number): string => counted(count, 'vote', 'votes'),
    voted: (count: number): string =>
      count === 0 ? 'Nobody has voted' : count === 1 ? '1 person voted' : `${count} people voted`,
    andMore: (names: string, count: number): string => `${names} and ${count} more`,
    unsent: 'Your vote is not counted until it has been sent.',
    late: 'Your last vote arrived after the poll closed, and was not counted.',
    results: 'Results',
    titled: (question: string): string => `Poll: ${question}`,
    voteFor: (option: string): string => `Vote for ${option}`,
    takeBack: (option: string): string => `Take back your vote for ${option}`,
  },
  {
    newPoll: 'Neue Umfrage',
    question: 'Frage',
    option: (number) => `Antwort ${number}`,
    addOption: 'Antwort hinzufügen',
    emptyOptionsNote: 'Leere Antworten werden weggelassen.',
    multiple: 'Mehrere Antworten erlauben',
    closing: 'Ende festlegen',
    send: 'Umfrage senden',
    namesNote: 'Alle in dieser Unterhaltung sehen, wer wofür gestimmt hat.',
    problems: {
      question: 'Geben Sie eine Frage ein.',
      option: 'Geben Sie mindestens zwei Antworten ein.',
      repeat: 'Diese Antwort gibt es schon.',
      incomplete: 'Geben Sie Datum und Uhrzeit vollständig ein.',
      past: 'Wählen Sie einen Zeitpunkt in der Zukunft.',
      above: 'Prüfen Sie die markierten Felder oben.',
    },
    chooseOne: 'Eine Antwort wählen',
    chooseAny: 'Eine oder mehrere Antworten wählen',
    closes: (moment) => `Endet: ${moment}`,
    closed: (moment) => `Beendet: ${moment}`,
    votes: (count) => counted(count, 'Stimme', 'Stimmen'),
    voted: (count) =>
      count === 0
        ? 'Niemand hat abgestimmt'
        : count === 1
          ? '1 Person hat abgestimmt'
          : `${count} Personen haben abgestimmt`,
    andMore: (names, count) => `${names} und ${count} weitere`,
    unsent: 'Ihre Stimme zählt erst, wenn sie gesendet ist.',
    late: 'Ihre letzte Stimme kam nach dem Ende der Umfrage an und wurde nicht gezählt.',
    results: 'Ergebnisse',
    titled: (question) => `Umfrage: ${question}`,
    voteFor: (option) => `Für ${option} stimmen`,
    takeBack: (option) => `Stimme für ${option} zurücknehmen`,
  },
);
