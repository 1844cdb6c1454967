import {buildGalleryLink, parseGalleryLink} from '../galleryLink';

const BASE_URL = 'https://api.dotcade.test';
const ITEM_ID = '5d3c1f0a-8a57-4c1e-9d65-0c6a1f7e2b34';

describe('buildGalleryLink', () => {
    it.each([BASE_URL, `${BASE_URL}/`])('joins %s and the id with one slash', (baseUrl) => {
        expect(buildGalleryLink(baseUrl, ITEM_ID)).toBe(`${BASE_URL}/gallery/${ITEM_ID}`);
    });
});

describe('parseGalleryLink', () => {
    it.each([
        `dotcade://gallery/${ITEM_ID}`,
        `Dotcade://gallery/${ITEM_ID.toUpperCase()}`,
        `${BASE_URL}/gallery/${ITEM_ID}`,
        `${BASE_URL}/gallery/${ITEM_ID}/?from=chat#source`,
        `Play this (${BASE_URL}/gallery/${ITEM_ID}).`,
    ])('finds the id in %s', (text) => {
        expect(parseGalleryLink(text, BASE_URL)).toBe(ITEM_ID);
    });

    it.each([
        '',
        `${BASE_URL}/gallery`,
        `${BASE_URL}/gallery/${ITEM_ID.slice(0, -1)}`,
        `${BASE_URL}/gallery/${ITEM_ID}0`,
        `dotcade://gallery/../${ITEM_ID}`,
        `https://other.test/gallery/${ITEM_ID}`,
    ])('returns null for %j', (text) => {
        expect(parseGalleryLink(text, BASE_URL)).toBeNull();
    });
});
