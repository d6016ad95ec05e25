import { createResettableStore } from './createResettableStore';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 7000;

interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  /** expiresAtMs is absolute, so that navigating to another screen does not extend the timeout. */
  message: (SnackbarMessage & { expiresAtMs: number }) | null;
}

export const useSnackbarStore = createResettableStore<SnackbarState>(() => ({ message: null }));

/** Replaces the visible message, if any. */
export function showSnackbar(message: SnackbarMessage): void {
  const timeoutMs = message.isError || message.action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
  useSnackbarStore.setState({ message: { ...message, expiresAtMs: Date.now() + timeoutMs } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}

/** Hides message unless it is gone or has been replaced. Returns whether it was visible. */
export function hideSnackbarMessage(message: SnackbarMessage): boolean {
  const isVisible = useSnackbarStore.getState().message === message;
  if (isVisible) {
    hideSnackbar();
  }
  return isVisible;
}

export function hideErrorSnackbar(): void {
  if (useSnackbarStore.getState().message?.isError) {
    hideSnackbar();
  }
}
