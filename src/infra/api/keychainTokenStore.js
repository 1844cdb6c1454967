import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const SERVICE = 'app.dotcade.session';

/** @type {import('core/ports/tokenStore').TokenStore} */
export const keychainTokenStore = {
    async loadToken() {
        const credentials = await getGenericPassword({service: SERVICE});
        return credentials ? {handle: credentials.username, token: credentials.password} : null;
    },

    async saveToken({handle, token}) {
        await setGenericPassword(handle, token, {service: SERVICE, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY});
    },

    async clearToken() {
        await resetGenericPassword({service: SERVICE});
    },
};
