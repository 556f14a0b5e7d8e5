import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { recordExchange, useDeviceSelector } from '../../shared/device';

const MAX_ENTRY_COUNT = 200;

const entrySchema = v.object({
  method: v.string(),
  /** A key of `ServiceUrls`. */
  host: v.string(),
  routeTemplate: v.string(),
  /** The HTTP status, or the error kind when no response arrived. */
  outcome: v.union([v.number(), v.string()]),
  durationMs: v.number(),
  /** Epoch milliseconds. */
  finishedAt: v.number(),
});

export const diagnosticsSchema = v.object({
  isEnabled: v.boolean(),
  /** Newest first. */
  entries: v.array(entrySchema),
});

export type DiagnosticsEntry = v.InferOutput<typeof entrySchema>;

export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: (): v.InferOutput<typeof diagnosticsSchema> => ({ isEnabled: false, entries: [] }),
  reducers: {
    setDiagnosticsEnabled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
    },
    clearDiagnostics(state) {
      state.entries = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(recordExchange, (state, { payload: entry }) => {
      if (state.isEnabled) {
        state.entries = [entry, ...state.entries].slice(0, MAX_ENTRY_COUNT);
      }
    }),
  selectors: { selectDiagnostics: state => state },
});

export const { clearDiagnostics, setDiagnosticsEnabled } = diagnosticsSlice.actions;

export function useDiagnostics() {
  return useDeviceSelector(diagnosticsSlice.selectors.selectDiagnostics);
}
