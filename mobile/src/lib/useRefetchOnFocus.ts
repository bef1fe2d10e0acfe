import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

interface Query {
  refetch: (options: { cancelRefetch: boolean }) => unknown;
}

/** A tab stays mounted, so coming back to it would otherwise show what it read long ago. */
export function useRefetchOnFocus({ refetch }: Query): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
