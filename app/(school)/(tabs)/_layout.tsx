export { SchoolTabs as default } from '@/screens/frame/SchoolTabs';
