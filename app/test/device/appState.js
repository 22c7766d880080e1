import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Sends the app to the `background`, or makes it `active` again. */
export function setAppState(state) {
  AppState.currentState = state;
  act(() => [...listeners].forEach((listener) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
});
