import { useNavigationState } from '@react-navigation/native';

/** Distinguishes the two uses of a list that is a tab for one role and a stack screen for another. */
export function useIsTab(): boolean {
  return useNavigationState((state) => state.type === 'tab');
}
