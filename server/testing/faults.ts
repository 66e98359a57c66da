import { type Play, replyWith } from './standIn';

const HTML = { 'Content-Type': 'text/html' };

/** Ways in which any server can fail. */
export const faults = {
  empty: replyWith(200, ''),
  htmlError: replyWith(500, '<html><body>Something went wrong</body></html>', HTML),
  htmlAsSuccess: replyWith(200, '<html><body>Back soon</body></html>', HTML),
  plainNotFound: replyWith(404, 'Not Found'),
  hang: () => {},
  trickle(response) {
    response.writeHead(200);
    const timer = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(timer));
  },
  cutConnection(response) {
    response.writeHead(200, { 'Content-Length': 500 }).write('{"data":', () => response.destroy());
  },
  oversized: replyWith(200, Buffer.alloc(4_000_000, ' ')),
} satisfies Record<string, Play>;

/** Ways in which a provider says "stop calling". */
export const refusals = {
  tooManyRequests: replyWith(429, 'Too Many Requests'),
  blocked: replyWith(403, '<html><body>Request blocked</body></html>', HTML),
} satisfies Record<string, Play>;
