import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { Dispatch } from '@reduxjs/toolkit';
import axios, { type AxiosRequestConfig } from 'axios';
import type { Environment } from '@/platform/environment';
import { signInExpired, type SessionState } from '@/store/session.slice';
import { toastShown } from '@/store/toast.slice';
import { failureOfReply, UNREACHABLE, type Failure } from './failure';
import { permissionRefused } from './permissionRefused';

export interface ApiRequest {
  method?: 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
  /** The company's server, unless this says otherwise. */
  server?: 'registry';
  idempotencyKey?: string;
}

type Reply = { data: unknown } | { error: Failure };

// The store's own type is built from the API's, so it cannot be named here.
interface ClientState {
  session: SessionState;
  connection: { isOnline: boolean };
}

/** Every request passes through here, for its address, its token and its time-out. */
export const sendRequest: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  { server, idempotencyKey, ...request },
  { getState, dispatch, extra, signal },
) => {
  const { config } = extra as Environment;
  const { session, connection } = getState() as ClientState;
  const baseURL =
    server === 'registry' ? config.registryUrl : session.company?.apiBase;
  const token = server === 'registry' ? null : session.token;
  if (!connection.isOnline || !baseURL) {
    return { error: UNREACHABLE };
  }

  const reply = await exchange({
    ...request,
    baseURL,
    signal,
    timeout: config.requestTimeoutMilliseconds,
    headers: {
      Authorization: token ? `Bearer ${token}` : undefined,
      'Idempotency-Key': idempotencyKey,
    },
  });

  // A reply to someone who has since signed out or left the company is nobody's, a late 401 included.
  const latest = (getState() as ClientState).session;
  if (latest.token !== session.token || latest.company !== session.company) {
    return { error: UNREACHABLE };
  }
  if ('error' in reply && token) {
    reactToFailure(reply.error, dispatch);
  }
  return reply;
};

async function exchange(request: AxiosRequestConfig): Promise<Reply> {
  try {
    const { status, data } = await axios.request<unknown>({
      ...request,
      validateStatus: null,
    });
    const isOurs = status < 300 && typeof data === 'object' && data !== null;
    return isOurs ? { data } : { error: failureOfReply(status, data) };
  } catch {
    return { error: UNREACHABLE };
  }
}

export function reactToFailure(failure: Failure, dispatch: Dispatch): void {
  if (failure.kind === 'refused' && failure.status === 401) {
    dispatch(signInExpired());
  }
  if (failure.kind === 'refused' && failure.status === 403) {
    dispatch(toastShown({ text: failure.message, tone: 'danger' }));
    dispatch(permissionRefused());
  }
}

/** A thunk rather than an endpoint, because it must take the token before signing out clears it. */
export function endSignInOnServer(
  _dispatch: unknown,
  getState: () => ClientState,
  { config }: Environment,
): void {
  const { company, token } = getState().session;
  if (company && token) {
    exchange({
      method: 'POST',
      url: `${company.apiBase}/auth/logout`,
      data: {},
      headers: { Authorization: `Bearer ${token}` },
      timeout: config.requestTimeoutMilliseconds,
    });
  }
}
