import { useWindowDimensions } from 'react-native';

/** The text size that the person has set for the system, and how much of it the platform applies itself. */
export function useSystemTextScale(): { wanted: number; applied: number } {
  const { fontScale } = useWindowDimensions();
  return { wanted: fontScale, applied: fontScale };
}
