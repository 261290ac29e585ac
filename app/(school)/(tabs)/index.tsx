import { type ReactNode, useEffect } from 'react';
import { HomeTab } from '@/screens/home/HomeTab';

export default function HomeRoute(): ReactNode {
  // A chat is nearly always next, and opens without a placeholder if its code is there.
  useEffect(() => void Promise.allSettled([import('../chat/[id]/index')]), []);
  return <HomeTab />;
}
