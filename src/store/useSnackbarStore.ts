import { createResettableStore } from './createResettableStore';

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = createResettableStore<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

/** Replaces the visible message, if any. */
export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
