/** @typedef {import('./syncMessages').Change} Change */

/**
 * @typedef {object} SyncApi
 * @property {(cursor: string) => Promise<{changes: Change[], cursor: string, hasMore: boolean}>} listChanges An empty cursor lists everything.
 * @property {(mutation: import('./syncMessages').Mutation) => Promise<{isAccepted: boolean, change: Change}>} sendMutation
 *     `change` is the revision that the mutation made, or else the one that it conflicts with.
 */

function wrapProgram(body) {
    return {id: body.id, revision: body.revision, body};
}

/**
 * @param {import('axios').AxiosInstance} apiClient
 * @param {AbortSignal} signal Aborted when the account stops syncing, so that no request carries another account's token.
 * @returns {SyncApi}
 */
export function createSyncApi(apiClient, signal) {
    return {
        async listChanges(cursor) {
            /** @type {{data: import('infra/api/schema').components['schemas']['SyncPage']}} */
            const {data} = await apiClient.get('/sync', {params: {since: cursor}, signal});
            const tombstones = data.tombstones.map(({id, revision}) => ({id, revision, body: null}));
            return {changes: [...data.programs.map(wrapProgram), ...tombstones], cursor: data.cursor, hasMore: data.hasMore};
        },

        async sendMutation({id, baseRevision, body}) {
            const url = `/programs/${id}`;
            try {
                const {data} = await (body ? apiClient.put(url, body, {signal}) : apiClient.delete(url, {params: {baseRevision}, signal}));
                return {isAccepted: true, change: {id, revision: data.revision, body}};
            } catch (error) {
                if (error.code !== 'sync_conflict') {
                    throw error;
                }
                return {isAccepted: false, change: wrapProgram(error.body.remote)};
            }
        },
    };
}
