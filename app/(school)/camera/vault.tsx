export { VaultScreen as default } from '@/screens/camera';
