import { create, type StateCreator } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates a zustand store that resetAllStores returns to its initial state. */
export function createResettableStore<State>(createState: StateCreator<State>) {
  const store = create(createState);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export function resetAllStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
