import {ApiErrorKind} from 'infra/api/ApiError';
import {useIsOnline} from 'app/hooks/useIsOnline';

/**
 * @param {{error: Error | null}} query The query that loads a screen's content.
 * @returns {boolean} Whether the device has no connection, or the last request of `query` did not reach the server.
 */
export function useIsOffline({error}) {
    return !useIsOnline() || error?.kind === ApiErrorKind.UNREACHABLE;
}
