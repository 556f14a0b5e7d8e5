import { createAction } from '@reduxjs/toolkit';
import type { Exchange } from '../api';

/** Dispatched at sign-out with the account id. Each slice deletes what it holds for the account. */
export const removeAccountData = createAction<string>('device/removeAccountData');

/** Dispatched after each HTTP attempt. */
export const recordExchange = createAction('device/recordExchange', (exchange: Exchange) => ({
  payload: { ...exchange, finishedAt: Date.now() },
}));
