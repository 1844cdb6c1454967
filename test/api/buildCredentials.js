import {v4 as createUuid} from 'uuid';

/** @returns {{handle: string, password: string}} Random credentials that the server accepts for a new account. */
export function buildCredentials() {
    return {handle: `user_${createUuid().slice(-12)}`, password: createUuid()};
}
