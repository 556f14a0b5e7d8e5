import { useApiDispatch } from '../../../shared/api';
import { identitiesApi } from '../api/identitiesApi';
import { isSubjectDescriptor } from '../model/people';

/** Returns a function that gives the identity id for the `id` of any person from a search. */
export function useResolveIdentityId() {
  const dispatch = useApiDispatch();

  return async function resolveIdentityId(id: string): Promise<string> {
    if (!isSubjectDescriptor(id)) {
      return id;
    }
    const { getIdentityId } = identitiesApi.endpoints;
    return dispatch(getIdentityId.initiate(id, { subscribe: false })).unwrap();
  };
}
