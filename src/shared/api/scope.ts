import type { Services } from '../services';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { HttpClient } from './httpTypes';
import type { ListCache } from './listCache';

/** One account in one organization. Request code sees its own scope and no other. */
export interface Scope {
  accountId: string;
  organization: string;
  client: HttpClient;
  listCache: ListCache;
  services: Services;
}

export const [ScopeContext, useScope] = createRequiredContext<Scope>('ScopeContext');
