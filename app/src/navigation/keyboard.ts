import type { NavigationState } from '@react-navigation/native';

/** A phone moves the focus between screens by itself. */
export function moveFocusWith(_state: NavigationState | undefined) {}
