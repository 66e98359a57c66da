/** What a provider answered, whatever the status. */
export interface RawReply {
  status: number;
  body: string;
}

/** One provider's addresses and format. Fetching, limits and caching are the same for all, and live elsewhere. */
export interface Source<Value> {
  name: string;
  /** Path and query, after the provider's scheme and host. */
  path(key: string): string;
  /** Reads the body of a 200 reply. Null means that the provider has no such symbol; anything unusable throws. */
  read(body: string, key: string): Value | null;
  /** Recognises the provider's own way of saying "no such symbol" among its error replies. */
  saysUnknown?(reply: RawReply, key: string): boolean;
}
