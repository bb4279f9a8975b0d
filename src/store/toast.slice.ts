import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'danger';
}

const noToast: { message: ToastMessage | null } = { message: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: noToast,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<ToastMessage>) => ({
      message: payload,
    }),
    toastHidden: () => noToast,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
