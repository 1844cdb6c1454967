/**
 * @param {ReturnType<typeof import('core/debugger/memoryMap').locateAddress>} location
 * @param {import('i18next').TFunction} t For the `debugger` namespace.
 * @returns {string} The item, such as "Sprite 3", or else the region.
 */
export function describeLocation({regionId, itemIndex}, t) {
    return itemIndex === null ? t(`memory.regions.${regionId}`) : t(`memory.items.${regionId}`, {index: itemIndex});
}
