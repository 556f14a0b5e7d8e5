import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { removeAccountData, useDeviceSelector } from '../../shared/device';
import { accountSchema, findOrganization, mergeOrganizations, type Account } from './model/account';

export const accountsStateSchema = v.object({
  accounts: v.array(accountSchema),
  activeAccountId: v.nullable(v.string()),
});

export type AccountsState = v.InferOutput<typeof accountsStateSchema>;

type AccountAction<Payload> = PayloadAction<{ accountId: string } & Payload>;

function findAccount(state: AccountsState, accountId: string | null): Account | undefined {
  return state.accounts.find(({ id }) => id === accountId);
}

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState: (): AccountsState => ({ accounts: [], activeAccountId: null }),
  reducers: {
    /** Adds and activates the account. One that signs in again keeps its organizations. */
    addAccount(state, { payload: account }: PayloadAction<Account>) {
      const storedAccount = findAccount(state, account.id);
      if (storedAccount) {
        storedAccount.organizations.forEach(organization => delete organization.isTokenRejected);
      } else {
        state.accounts.push(account);
      }
      state.activeAccountId = account.id;
    },

    /** `organizationName` defaults to the organization that the account used last. */
    activateAccount(state, { payload }: AccountAction<{ organizationName?: string }>) {
      const { accountId, organizationName } = payload;
      const account = findAccount(state, accountId);
      if (!account) {
        return;
      }
      if (organizationName && !findOrganization(account, organizationName)) {
        account.organizations.push({ name: organizationName, isUnlisted: true });
      }
      account.activeOrg = organizationName ?? account.activeOrg;
      state.activeAccountId = accountId;
    },

    setListedOrganizations(state, { payload }: AccountAction<{ names: string[] }>) {
      const account = findAccount(state, payload.accountId);
      if (account) {
        account.organizations = mergeOrganizations(account, payload.names);
      }
    },

    setProfile(state, { payload }: AccountAction<Pick<Account, 'displayName' | 'avatarUrl'>>) {
      const account = findAccount(state, payload.accountId);
      if (account) {
        account.displayName = payload.displayName;
        account.avatarUrl = payload.avatarUrl;
      }
    },

    setTokenRejected(
      state,
      { payload }: AccountAction<{ organizationName: string; isTokenRejected: boolean }>,
    ) {
      const account = findAccount(state, payload.accountId);
      const organization = account && findOrganization(account, payload.organizationName);
      if (organization) {
        organization.isTokenRejected = payload.isTokenRejected;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(removeAccountData, (state, { payload: accountId }) => {
      state.accounts = state.accounts.filter(({ id }) => id !== accountId);
      if (state.activeAccountId === accountId) {
        state.activeAccountId = null;
      }
    }),
  selectors: {
    selectAccounts: state => state.accounts,
    selectActiveAccount: state => findAccount(state, state.activeAccountId) ?? state.accounts[0],
  },
});

export const { activateAccount, addAccount, setListedOrganizations, setProfile, setTokenRejected } =
  accountsSlice.actions;
export const { selectActiveAccount } = accountsSlice.selectors;

export function useAccounts(): Account[] {
  return useDeviceSelector(accountsSlice.selectors.selectAccounts);
}

export function useActiveAccount(): Account | undefined {
  return useDeviceSelector(selectActiveAccount);
}
