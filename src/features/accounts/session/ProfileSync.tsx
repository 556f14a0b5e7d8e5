import { useEffect } from 'react';
import { useCurrentUser, useScope } from '../../../shared/api';
import { useDeviceDispatch } from '../../../shared/device';
import { setProfile } from '../accountsSlice';

/** Copies the current user's name and avatar to the stored account. */
export function ProfileSync() {
  const dispatch = useDeviceDispatch();
  const { accountId } = useScope();
  const { displayName, imageUrl } = useCurrentUser() ?? {};

  useEffect(() => {
    if (displayName) {
      dispatch(setProfile({ accountId, displayName, avatarUrl: imageUrl }));
    }
  }, [dispatch, accountId, displayName, imageUrl]);

  return null;
}
