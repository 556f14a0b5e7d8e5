import type { Store } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../shared/services';
import { createTaskQueue } from '../../shared/utils/createTaskQueue';

/** A change to a stored shape needs a new version and a migration from every earlier one. */
const FORMAT_VERSION = 1;

interface StoredSlice {
  version: number;
  state: unknown;
}

function getStorageKey(sliceName: string): string {
  return `device/${sliceName}`;
}

/** Returns the stored state by slice name. An unreadable slice is omitted, and left in storage. */
export async function readStoredSlices(storage: KeyValueStorage, sliceNames: readonly string[]) {
  const state: Record<string, unknown> = {};
  await Promise.allSettled(
    sliceNames.map(async sliceName => {
      const text = await storage.getItem(getStorageKey(sliceName));
      if (text !== null) {
        state[sliceName] = (JSON.parse(text) as StoredSlice).state;
      }
    }),
  );
  return state;
}

/** Writes the slice after each change. Changes made during a write share the next write. */
export function persistSlice<State>(
  store: Store<State>,
  storage: KeyValueStorage,
  sliceName: keyof State & string,
): void {
  const enqueueTask = createTaskQueue();
  let storedState = store.getState()[sliceName];

  async function writeSlice() {
    const state = store.getState()[sliceName];
    if (state !== storedState) {
      const storedSlice: StoredSlice = { version: FORMAT_VERSION, state };
      await storage.setItem(getStorageKey(sliceName), JSON.stringify(storedSlice));
      storedState = state;
    }
  }

  // A failed write leaves `storedState` behind, so the next action repeats it.
  store.subscribe(() => {
    void Promise.allSettled([enqueueTask(writeSlice)]);
  });
}
