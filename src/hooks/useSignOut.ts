import { endSignInOnServer } from '@/services/client';
import { useStoreDispatch } from '@/store/hooks';
import { companyLeft, signedOut } from '@/store/session.slice';

interface WaysOut {
  signOut(): void;
  switchCompany(): void;
}

/** Leaves at once. The server is told on the way, if it can be reached. */
export function useSignOut(): WaysOut {
  const dispatch = useStoreDispatch();
  return {
    signOut() {
      dispatch(endSignInOnServer);
      dispatch(signedOut());
    },
    switchCompany() {
      dispatch(endSignInOnServer);
      dispatch(companyLeft());
    },
  };
}
