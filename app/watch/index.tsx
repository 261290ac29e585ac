export { UnreadScreen as default } from '@/screens/watch/UnreadScreen';
