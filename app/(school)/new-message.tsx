export { NewMessageScreen as default } from '@/screens/home/NewMessageScreen';
