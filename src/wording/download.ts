export const DOWNLOAD = {
  loading: 'Loading',
  failed: 'This screen has not been downloaded',
  failedHint:
    'Connect once, and the whole app works offline from then on. If you are connected, reload the page.',
};
