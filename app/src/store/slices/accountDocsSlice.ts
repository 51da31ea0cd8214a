import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountDoc } from '../../types/accountDoc';
import { storageOpened } from './storageSlice';

const without = (docs: AccountDoc[], accountId: string | null) =>
  (original(docs) ?? docs).filter(doc => doc.accountId !== accountId);

/** A document for each account that has used the device, and the device's own. */
export const accountDocsSlice = createSlice({
  name: 'accountDocs',
  initialState: [] as AccountDoc[],
  reducers: {
    accountDocPut: (state, { payload }: PayloadAction<AccountDoc>) => [
      ...without(state, payload.accountId),
      // Frozen here, so that Immer does not walk every record.
      Object.freeze(payload),
    ],
    accountDocRemoved: (state, { payload }: PayloadAction<string | null>) =>
      without(state, payload),
  },
  extraReducers: builder => {
    builder.addCase(storageOpened, (_state, { payload }) =>
      payload.contents.accounts.map(doc => Object.freeze(doc)),
    );
  },
});

export const { accountDocPut, accountDocRemoved } = accountDocsSlice.actions;
