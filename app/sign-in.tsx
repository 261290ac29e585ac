export { SignInScreen as default } from '@/screens/entrance/SignInScreen';
