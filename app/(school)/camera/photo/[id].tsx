export { EditorScreen as default } from '@/screens/camera';
