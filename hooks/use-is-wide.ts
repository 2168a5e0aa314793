import { useWindowDimensions } from 'react-native';

const WIDE_FROM_PX = 768;

/** True where there is room for a side panel, or no room for a sheet. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_FROM_PX || width > height;
}
