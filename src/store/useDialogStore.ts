import { create } from 'zustand';

// Not resettable: the count follows the mounted dialogs, and each one decrements it on unmount.
export const useDialogStore = create(() => ({ openCount: 0 }));

/** Counts a dialog as open until the returned function is called. */
export function registerOpenDialog(): () => void {
  useDialogStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useDialogStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
