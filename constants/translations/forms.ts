import { inBothLanguages } from './inBothLanguages';

export const forms = inBothLanguages(
  {
    discard: { title: 'Discard what you entered?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' },
    noMatch: 'Nothing matches your search.',
    nameMissing: 'Enter a name.',
    nameTaken: 'This name is already in use. Choose another.',
    date: 'Date',
    time: 'Time',
  },
  {
    discard: { title: 'Eingaben verwerfen?', confirmLabel: 'Verwerfen', cancelLabel: 'Weiter bearbeiten' },
    noMatch: 'Nichts passt zu Ihrer Suche.',
    nameMissing: 'Geben Sie einen Namen ein.',
    nameTaken: 'Diesen Namen gibt es schon. Wählen Sie einen anderen.',
    date: 'Datum',
    time: 'Uhrzeit',
  },
);
