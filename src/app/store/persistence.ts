import type { Store } from '@reduxjs/toolkit';
import { createTaskQueue } from '../../shared/utils/createTaskQueue';
import type { SliceStorage } from './sliceStorage';

/** Returns the stored state by slice name. A slice with no valid copy is undefined. */
export async function readStoredSlices(storages: SliceStorage<string>[]) {
  const entries = await Promise.all(
    storages.map(async storage => [storage.sliceName, await storage.readState()] as const),
  );
  return Object.fromEntries(entries);
}

/**
 * Writes the slice after each change. Changes made during a write share the next write, and the
 * next action repeats a failed one. `onWriteFailure` is called once for consecutive failures.
 */
export function persistSlice<State>(
  store: Store<State>,
  storage: SliceStorage<keyof State>,
  onWriteFailure: () => void,
): void {
  const enqueueTask = createTaskQueue();
  let storedState = store.getState()[storage.sliceName];
  let hasWriteFailed = false;

  async function writeSlice() {
    const state = store.getState()[storage.sliceName];
    if (state === storedState) {
      return;
    }
    try {
      await storage.writeState(state);
      storedState = state;
      hasWriteFailed = false;
    } catch {
      if (!hasWriteFailed) {
        onWriteFailure();
      }
      hasWriteFailed = true;
    }
  }

  store.subscribe(() => {
    void enqueueTask(writeSlice);
  });
}
