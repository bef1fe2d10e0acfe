import { useWindowDimensions } from 'react-native';

/** The reader's text size: 1 is the usual, 2 is 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
