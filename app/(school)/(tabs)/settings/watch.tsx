export { PairWatchScreen as default } from '@/screens/settings/PairWatchScreen';
