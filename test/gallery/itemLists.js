/**
 * @param {number} index
 * @param {object} [overrides]
 * @returns {import('infra/gallery/createGalleryApi').ItemSummary}
 */
export function buildItemSummary(index, overrides) {
    const id = `item-${index}`;
    return {
        id,
        ownerId: 'owner',
        ownerHandle: 'owner',
        title: `Item ${index}`,
        kind: 'game',
        status: 'published',
        likes: 0,
        screenshotUrl: `https://api.dotcade.test/items/${id}/screenshot.png?v=1`,
        webUrl: `https://api.dotcade.test/gallery/${id}`,
        createdAt: '2027-01-01T00:00:00.000Z',
        updatedAt: '2027-01-01T00:00:00.000Z',
        ...overrides,
    };
}

/**
 * Makes `apiServer` answer every list request from `pages`, which a test may change later. A cursor is the index of a page.
 * @param {import('test/api/FakeApiServer').FakeApiServer} apiServer
 * @param {import('infra/gallery/createGalleryApi').ItemSummary[][]} pages
 */
export function addListRoute(apiServer, pages) {
    apiServer.addRoute('GET', /^\/items$/, ({params}) => {
        const index = Number(params.cursor);
        return {data: {items: pages[index], nextCursor: index + 1 < pages.length ? String(index + 1) : null}};
    });
}
