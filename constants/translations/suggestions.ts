import { inBothLanguages } from './inBothLanguages';

export const suggestions = inBothLanguages(
  {
    title: 'AI help',
    about: 'Suggests three replies. It runs on this device, and no text leaves it.',
    notAllowed: 'Your school has not allowed AI help.',
    noModel: 'This device has no on-device AI model.',
    label: 'Replies suggested by AI',
  },
  {
    title: 'KI-Hilfe',
    about: 'Schlägt drei Antworten vor. Sie läuft auf diesem Gerät, und kein Text verlässt es.',
    notAllowed: 'Ihre Schule hat die KI-Hilfe nicht erlaubt.',
    noModel: 'Dieses Gerät hat kein eigenes KI-Modell.',
    label: 'Von KI vorgeschlagene Antworten',
  },
);
