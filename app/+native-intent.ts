import { isShareLink } from '@/lib/sharedIn';

export function redirectSystemPath({ path }: { path: string }): string {
  return isShareLink(path) ? '/' : path;
}
