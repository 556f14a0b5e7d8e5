import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { useDeviceDispatch, useDeviceSelector } from '../../shared/device';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'zh'] as const;

export const settingsSchema = v.object({
  theme: v.fallback(v.picklist(THEME_SETTINGS), 'system'),
  language: v.fallback(v.picklist(LANGUAGE_SETTINGS), 'system'),
  isInboxCountShown: v.fallback(v.boolean(), true),
});

type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => ({ theme: 'system', language: 'system', isInboxCountShown: true }),
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectSettings: state => state },
});

export function useSettings() {
  const dispatch = useDeviceDispatch();
  const settings = useDeviceSelector(settingsSlice.selectors.selectSettings);

  function updateSettings(changes: Partial<Settings>) {
    dispatch(settingsSlice.actions.updateSettings(changes));
  }

  return [settings, updateSettings] as const;
}
