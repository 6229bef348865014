import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

afterEach(() => {
  AppState.currentState = 'active';
});

/** Moves the app to the foreground or background, through React Native's mock of `AppState`. */
export async function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscribedCalls.forEach(([, listener]) => listener(state)));
}
