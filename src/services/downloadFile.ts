import type { Environment } from '@/platform/environment';
import type { SavedFile } from '@/platform/types';
import type { Dispatch, State } from '@/store';
import { reactToFailure } from './client';
import { failureOfReply, UNREACHABLE, type Failure } from './failure';

export interface FileRequest {
  /** On the company's server, with any query string. */
  path: string;
  /** What the file is called on the phone, and to whoever it is shared with. */
  name: string;
  /** Its media type, such as `application/pdf`. */
  type: string;
}

type Outcome = { file: SavedFile } | { failure: Failure };

/** Does for a file what `sendRequest` does for JSON. */
export function downloadFile({ path, name, type }: FileRequest) {
  return async (
    dispatch: Dispatch,
    getState: () => State,
    { platform: { files } }: Environment,
  ): Promise<Outcome> => {
    const { session, connection } = getState();
    const { company, token } = session;
    if (!connection.isOnline || !company || !token) {
      return { failure: UNREACHABLE };
    }

    const reply = await files
      .download({ url: company.apiBase + path, token, name, type })
      .catch(() => null);

    // Signing out emptied the cache before this file reached it.
    if (getState().session.token !== token) {
      await Promise.allSettled([files.removeAll()]);
      return { failure: UNREACHABLE };
    }
    if (!reply) {
      return { failure: UNREACHABLE };
    }
    if ('file' in reply) {
      return reply;
    }
    const failure = failureOfReply(reply.status, reply.body);
    reactToFailure(failure, dispatch);
    return { failure };
  };
}
