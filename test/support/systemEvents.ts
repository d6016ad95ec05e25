import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

// Importing this module replaces both subscriptions, so that a test can emit their events.

function recordListeners(emitter: typeof AppState | typeof BackHandler) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = recordListeners(AppState);
const backListeners = recordListeners(BackHandler);

export async function emitAppState(state: AppStateStatus) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Like Android, calls the most recent listener first and stops at one that returns true. */
export async function pressAndroidBack() {
  await act(async () => void [...backListeners].reverse().some((listener) => listener()));
}
