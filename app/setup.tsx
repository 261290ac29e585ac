export { SetUpScreen as default } from '@/screens/entrance/SetUpScreen';
