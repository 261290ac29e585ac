import 'expo-router/entry';
import { keepUp } from '@/contexts/upkeep';
import { runWhileClosed } from '@/lib/background';

// Android draws no screen for a background run, so no route or layout could set this up.
runWhileClosed(keepUp);
