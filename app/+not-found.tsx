export { NotFoundScreen as default } from '@/screens/entrance/NotFoundScreen';
