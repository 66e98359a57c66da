import axios from 'axios';

import { name, version } from '../../package.json';
import type { RawReply } from '../sources/source';

/** Real replies are a few kilobytes. Counted after decompression. */
const MOST_BYTES = 256 * 1024;

interface Download extends RawReply {
  retryAfter: string | undefined;
}

/** Rejects when the reply is late, cut short or too large. Nothing of the app's request is passed on. */
export async function download(url: string, timeoutMs: number): Promise<Download> {
  // axios's own timeout would let a body that trickles in run on for ever.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const { status, data, headers } = await axios.get<string>(url, {
      signal: deadline.signal,
      headers: { 'User-Agent': `${name}/${version}`, Accept: '*/*' },
      responseType: 'text',
      maxContentLength: MOST_BYTES,
      maxRedirects: 2,
      proxy: false,
      validateStatus: null,
    });
    return { status, body: data, retryAfter: headers['retry-after'] };
  } finally {
    clearTimeout(timer);
  }
}
