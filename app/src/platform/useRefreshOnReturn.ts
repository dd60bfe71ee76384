import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

interface Refetchable {
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** A tab stays mounted while hidden, so React Query would not refetch when the person comes back to it. */
export function useRefreshOnReturn({ refetch }: Refetchable) {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
