import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export const setAppState = state =>
  act(async () => [...listeners].forEach(listener => listener(state)));
