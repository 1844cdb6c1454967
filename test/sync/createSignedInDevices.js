import {TestDevice} from './TestDevice';

/**
 * Registers an account on the first device and signs the others in to it.
 * @param {number} deviceCount
 * @param {() => object} createApiAdapters Called once for each device.
 * @param {{handle: string, password: string}} credentials
 * @returns {Promise<TestDevice[]>}
 */
export async function createSignedInDevices(deviceCount, createApiAdapters, credentials) {
    const devices = Array.from({length: deviceCount}, () => new TestDevice(createApiAdapters()));
    for (const device of devices) {
        await device.launchApp();
        await (device === devices[0] ? device.session.register(credentials) : device.session.signIn(credentials));
        await device.syncEngine.syncNow();
    }
    return devices;
}
