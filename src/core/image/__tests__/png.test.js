import {decode} from 'fast-png';
import {Machine} from 'core/machine/Machine';
import {encodeFramePng} from '../png';

function renderStartUpFrame() {
    const {video} = new Machine();
    video.renderFrame();
    return video.frame;
}

describe('encodeFramePng', () => {
    it('keeps the colors of the frame', () => {
        const {data, palette} = decode(encodeFramePng(renderStartUpFrame()));

        expect(palette[data[0]]).toEqual([0, 85, 85]);
    });

    it.each([
        [undefined, 160, 128],
        [3, 480, 384],
    ])('applies the scale %s', (scale, width, height) => {
        expect(decode(encodeFramePng(renderStartUpFrame(), scale))).toMatchObject({width, height});
    });
});
