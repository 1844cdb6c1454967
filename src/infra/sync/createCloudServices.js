import {Session} from 'infra/api/Session';
import {SyncEngine} from './SyncEngine';

/**
 * Restores the session and starts sync in the background. It waits for no request.
 * @param {object} dependencies The adapters and the stores.
 * @returns {Promise<{apiClient: import('axios').AxiosInstance, session: Session, syncEngine: SyncEngine}>}
 */
export async function createCloudServices(dependencies) {
    const session = new Session(dependencies);
    await session.initialize();
    const {apiClient} = session;
    const syncEngine = new SyncEngine({...dependencies, apiClient, session});
    syncEngine.start();
    return {apiClient, session, syncEngine};
}
