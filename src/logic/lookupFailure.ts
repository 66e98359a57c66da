/** Why no request may leave: the setting, no connection, or a build that was given no backend. */
export type Barrier = 'stayOffline' | 'offline' | 'noBackend';

/**
 * Why a lookup brought no new figure. `unreachable`: the backend did not answer. `sourceDown`: it did, but with no
 * figure that can be used. `cancelled`: everything was erased meanwhile.
 */
export type LookupFailure = Barrier | 'unreachable' | 'sourceDown' | 'cancelled';
