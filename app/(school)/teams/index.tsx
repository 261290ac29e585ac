export { TeamsScreen as default } from '@/screens/teams/TeamsScreen';
