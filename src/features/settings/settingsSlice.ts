import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../i18n';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => ({ theme: 'system', language: 'system' }),
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectSettings: state => state },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
