/** Calls a server over real HTTP, as one person or as nobody. */
export function clientFor(base: string, token?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ) {
    const reply = await fetch(base + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson =
      method !== 'HEAD' && reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function succeed(method: string, path: string, body?: unknown) {
    const reply = await request(method, path, body);
    if (reply.status >= 300) {
      throw new Error(
        `${method} ${path} answered ${reply.status}: ${reply.body.message}`,
      );
    }
    return reply.body;
  }

  return {
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body: unknown = {}, headers = {}) =>
      request('POST', path, body, headers),
    put: (path: string, body: unknown) => request('PUT', path, body),
    delete: (path: string) => request('DELETE', path),
    /** A GET that must succeed. Gives the body. */
    read: (path: string) => succeed('GET', path),
    /** A POST that must succeed. Gives the body. */
    save: (path: string, body: unknown = {}) => succeed('POST', path, body),
  };
}
