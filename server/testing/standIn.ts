import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';

import { listen } from '../listen';

export type Play = (response: ServerResponse, path: string) => void;

export const replyWith =
  (status: number, body: string | Buffer, headers: Record<string, string> = {}): Play =>
  (response) =>
    response.writeHead(status, headers).end(body);

const RECENT_REQUESTS = 1000;

/** A loopback server that plays `usual` until it is given something else to play. */
export async function startStandIn(usual: Play) {
  let current = usual;
  const requests: { path: string; headers: IncomingHttpHeaders }[] = [];
  const server = createServer(({ url: path = '', headers }, response) => {
    if (requests.push({ path, headers }) > RECENT_REQUESTS) requests.shift();
    current(response, path);
  });
  const { port, close } = await listen(server, 0, '127.0.0.1');

  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    usual,
    /** With no argument, goes back to the usual replies. */
    play(next = usual) {
      current = next;
    },
    close,
  };
}
