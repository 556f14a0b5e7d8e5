import { RequestError } from '../../../shared/api';
import type { SecureStorage } from '../../../shared/services';
import { createTaskQueue } from '../../../shared/utils/createTaskQueue';

/** Holds the secret of one account. */
export interface SecretStore {
  /** Rejects with `unauthorized` when the secret is missing or unreadable. */
  readSecret(): Promise<string>;
  writeSecret(secret: string): Promise<void>;
}

/** Holds a secret that is still being validated, so that a failed sign-in stores nothing. */
export function createMemorySecretStore(initialSecret: string): SecretStore {
  let currentSecret = initialSecret;

  return {
    readSecret: () => Promise.resolve(currentSecret),
    writeSecret(secret) {
      currentSecret = secret;
      return Promise.resolve();
    },
  };
}

/** Operations run in order and none runs after the deletion, so a late refresh cannot undo it. */
export function createPersistentSecretStore(secureStorage: SecureStorage, tokenRef: string) {
  const enqueueTask = createTaskQueue();
  let cachedSecret: string | null = null;
  let isDeleted = false;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return isDeleted
      ? Promise.reject(new RequestError({ kind: 'aborted' }))
      : enqueueTask(operation);
  }

  return {
    readSecret: () =>
      enqueueOperation(async () => {
        cachedSecret ??= await secureStorage.getSecret(tokenRef).catch(() => null);
        if (cachedSecret === null) {
          throw new RequestError({ kind: 'unauthorized' });
        }
        return cachedSecret;
      }),

    writeSecret: (secret: string) =>
      enqueueOperation(() => {
        cachedSecret = secret;
        return secureStorage.setSecret(tokenRef, secret);
      }),

    deleteSecret() {
      isDeleted = true;
      return enqueueTask(() => secureStorage.deleteSecret(tokenRef));
    },
  };
}
