export { JoinScreen as default } from '@/screens/entrance/JoinScreen';
