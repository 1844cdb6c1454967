const APP_LINK_PREFIX = 'dotcade://gallery/';
const LEADING_UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/;

/**
 * @param {string} baseUrl The server's address.
 * @param {string} itemId
 * @returns {string} The item's page in the web gallery.
 */
export function buildGalleryLink(baseUrl, itemId) {
    return `${baseUrl.replace(/\/$/, '')}/gallery/${itemId}`;
}

/**
 * @param {string} text A URL, or a pasted message that contains one.
 * @param {string} baseUrl The server's address.
 * @returns {string | null} The id of the item that a web link or an app link in `text` names.
 */
export function parseGalleryLink(text, baseUrl) {
    for (const prefix of [APP_LINK_PREFIX, buildGalleryLink(baseUrl, '')]) {
        const [, remainder = ''] = text.toLowerCase().split(prefix.toLowerCase(), 2);
        const match = LEADING_UUID.exec(remainder);
        if (match) {
            return match[0];
        }
    }
    return null;
}
