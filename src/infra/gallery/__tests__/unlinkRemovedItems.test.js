import {createStores} from 'infra/storage/createStores';
import {createGalleryTestServices} from 'test/gallery/createGalleryTestServices';
import {unlinkRemovedItems} from '../unlinkRemovedItems';

const ITEM_ID = '0b0e7a52-6f0c-4d0e-9a55-3f1f4a1c2d10';

it.each([
    [404, null],
    [200, ITEM_ID],
    [500, ITEM_ID],
])('after status %d for the item, publishedItemId is %s', async (status, expectedItemId) => {
    const services = createGalleryTestServices();
    const {programStore} = await createStores(services);
    const {id} = await programStore.createProgram({name: 'Greeter', publishedItemId: ITEM_ID});
    services.apiServer.addRoute('GET', /^\/items\/.+$/, () => ({status, data: {}}));

    await unlinkRemovedItems({...services, programStore});

    expect((await programStore.loadProgram(id)).publishedItemId).toBe(expectedItemId);
});
