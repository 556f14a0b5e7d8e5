import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useDeviceSelector } from '../../shared/device';

export interface Account {
  id: string;
  kind: 'oauth' | 'pat';
  displayName: string;
  email: string;
  avatarUrl?: string;
  /** The key of the account's secret in secure storage. */
  tokenRef: string;
  activeOrg?: string;
}

interface AccountsState {
  accounts: Account[];
  activeAccountId: string | null;
}

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState: (): AccountsState => ({ accounts: [], activeAccountId: null }),
  reducers: {
    addAccount(state, { payload: account }: PayloadAction<Account>) {
      state.accounts = [...state.accounts.filter(({ id }) => id !== account.id), account];
      state.activeAccountId = account.id;
    },
  },
  selectors: {
    selectActiveAccount: state => state.accounts.find(({ id }) => id === state.activeAccountId),
  },
});

export const { addAccount } = accountsSlice.actions;

export function useActiveAccount(): Account | undefined {
  return useDeviceSelector(accountsSlice.selectors.selectActiveAccount);
}
