import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from 'test/renderScreen';
import {PixelImage} from '../PixelImage';
import {Text} from '../Text';

async function renderImage(enlargeImage) {
    const services = await createTestServices({imageScaler: {enlargeImage}});
    await renderScreen(() => <PixelImage uri="small.png" label="Sprite" fallback={<Text>No picture</Text>} />, {services});
}

function setLayoutWidth(width) {
    return fireEvent(screen.getByLabelText('Sprite'), 'layout', {nativeEvent: {layout: {width}}});
}

it('keeps the enlarged picture when its width becomes 0', async () => {
    await renderImage(async () => 'enlarged.png');
    await setLayoutWidth(160);

    await setLayoutWidth(0);

    expect(screen.getByLabelText('Sprite').children[0]).toHaveProp('source', {uri: 'enlarged.png'});
});

it('shows the fallback if the picture cannot be loaded', async () => {
    await renderImage(() => Promise.reject(new Error('uri is not a PNG')));

    await setLayoutWidth(160);

    expect(screen.getByText('No picture')).toBeOnTheScreen();
});
