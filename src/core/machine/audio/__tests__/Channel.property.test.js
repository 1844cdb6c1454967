import fc from 'fast-check';
import {createPropertyOptions} from 'test/propertyOptions';
import {Channel} from '../Channel';
import {SAMPLES_PER_FRAME} from '../sampleRate';

const change = fc.record({
    index: fc.integer({min: 0, max: SAMPLES_PER_FRAME - 1}),
    level: fc.integer({min: -1000000, max: 1000000}),
    slope: fc.oneof(fc.constant(0), fc.integer({min: -1000, max: 1000})),
});

function computeSample(changes, sampleIndex) {
    const getLevel = (position) => changes.reduce((sum, {index, level, slope}) => sum + (position < index ? 0 : level + slope * (position - index)), 0);
    return (getLevel(sampleIndex) + 8 * getLevel(sampleIndex - 1) + getLevel(sampleIndex - 2)) / 2 ** 29;
}

it('gives the samples that filtering each level in turn gives', () => {
    const property = fc.property(fc.array(change), (changes) => {
        const channel = new Channel();

        changes.forEach(({index, level, slope}) => channel.addChange(index, level, slope));
        channel.renderSamples();

        expect(channel.samples).toEqual(channel.samples.map((_, index) => computeSample(changes, index)));
    });

    fc.assert(property, createPropertyOptions(50));
});
