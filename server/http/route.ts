import type { Permission } from '@installbay/domain/permissions';
import type { Readable } from 'node:stream';
import * as v from 'valibot';
import type { Context } from '../context';
import { parseOrRefuse } from './errors';

/**
 * Any one of the listed permissions lets a person in. `staff` is everyone who is signed in, and
 * `newStaff` also takes those who hold only a one-time password.
 */
export type Allowed = Permission[] | 'staff' | 'newStaff';

interface RouteSettings {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** May hold one parameter, `:id`. */
  path: string;
  allow: Allowed;
  /** 200 unless given. */
  status?: 201;
}

export interface Route extends RouteSettings {
  run(context: Context, id: string, input: unknown): Promise<unknown>;
}

interface RouteDefinition<Input> extends RouteSettings {
  /** Parses the query string of a GET, and the body of anything else. */
  input: v.GenericSchema<unknown, Input>;
  handle(
    context: Context,
    request: { id: string; input: Input },
  ): Promise<unknown>;
}

export const noInput = v.unknown();

/** Return one from a GET to send a file in place of JSON. */
export class FileReply {
  constructor(
    /** Made by us, never from people's text: it goes into a header. */
    readonly name: string,
    readonly type: string,
    readonly content: Readable,
  ) {}
}

export function route<Input>({
  input,
  handle,
  ...settings
}: RouteDefinition<Input>): Route {
  return {
    ...settings,
    run: (context, id, raw) =>
      handle(context, { id, input: parseOrRefuse(input, raw) }),
  };
}
