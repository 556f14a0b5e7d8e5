import * as v from 'valibot';
import type { KeyValueStorage } from '../../shared/services';

/** A change to a stored shape needs a new version and a migration from every earlier one. */
const FORMAT_VERSION = 1;
/** Android writes a value over 2 MB but cannot read it back. A character takes up to 3 bytes. */
const MAX_TEXT_LENGTH = 650_000;

export type StorageBackend = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

export interface SliceStorage<SliceName> {
  sliceName: SliceName;
  /** Resolves undefined when there is no valid copy. Never rejects. */
  readState(): Promise<unknown>;
  writeState(state: unknown): Promise<void>;
}

/** Stores one slice in each of `backends`, and reads it from the first that has a valid copy. */
export function createSliceStorage<SliceName extends string>(
  sliceName: SliceName,
  stateSchema: v.GenericSchema,
  backends: StorageBackend[],
): SliceStorage<SliceName> {
  const key = `device/${sliceName}`;
  const textSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), state: stateSchema }),
  );
  let hasReadFailed = false;

  return {
    sliceName,

    async readState() {
      for (const backend of backends) {
        try {
          const result = v.safeParse(textSchema, await backend.getItem(key));
          if (result.success) {
            hasReadFailed = false;
            return result.output.state;
          }
        } catch {
          hasReadFailed = true;
        }
      }
      return undefined;
    },

    async writeState(state) {
      if (hasReadFailed) {
        throw new Error(`"${key}" could not be read at launch, so a write could destroy its data.`);
      }
      const text = JSON.stringify({ version: FORMAT_VERSION, state });
      if (text.length > MAX_TEXT_LENGTH) {
        throw new Error(`"${key}" has ${text.length} characters; the limit is ${MAX_TEXT_LENGTH}.`);
      }
      await Promise.all(backends.map(backend => backend.setItem(key, text)));
    },
  };
}
