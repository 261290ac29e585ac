export { ScreenStack as default } from '@/components/ScreenStack';

export const unstable_settings = { anchor: 'index' };
