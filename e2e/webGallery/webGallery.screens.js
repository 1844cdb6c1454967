import {test} from './fixtures';

const VIEWPORTS = {phone: {width: 390, height: 844}, desktop: {width: 1280, height: 960}};

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
    test(`public web gallery on a ${deviceName}`, async ({page, server, item, captureScreen}) => {
        const pathByScreen = {list: '/', item: `/gallery/${item.id}`, 'no-results': '/?q=zeppelin', empty: '/?author=nobody', 'not-found': '/gallery/removed'};
        await page.setViewportSize(viewport);

        for (const [screenName, path] of Object.entries(pathByScreen)) {
            await page.goto(server.url + path);
            await captureScreen(`web-gallery-${screenName}-${deviceName}`);
        }
    });
}
