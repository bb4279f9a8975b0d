import type { UnknownAction } from '@reduxjs/toolkit';
import { endSignInOnServer } from '@/services/client';
import { useStoreDispatch } from '@/store/hooks';
import { companyLeft, signedOut, signInExpired } from '@/store/session.slice';

interface WaysOut {
  signOut(): void;
  switchCompany(): void;
  /** Returns to Sign in, and keeps this person's drafts and place. */
  askForPassword(): void;
}

/** Leaves at once. The server is told on the way, if it can be reached. */
export function useSignOut(): WaysOut {
  const dispatch = useStoreDispatch();

  function leave(action: UnknownAction): void {
    dispatch(endSignInOnServer);
    dispatch(action);
  }

  return {
    signOut: () => leave(signedOut()),
    switchCompany: () => leave(companyLeft()),
    askForPassword: () => leave(signInExpired()),
  };
}
