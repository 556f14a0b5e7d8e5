import { baseApi } from '../../../shared/api';

/** Provided by every list that a push or a merge changes: branches, their commits and their files. */
export const BRANCH_LIST_TAG = 'BranchList' as const;

export const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: [BRANCH_LIST_TAG] });
