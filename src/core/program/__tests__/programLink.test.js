import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import fc from 'fast-check';
import {createPropertyOptions} from 'test/propertyOptions';
import {programFieldsArbitrary} from 'test/storage/programArbitraries';
import {buildEntry, buildFields} from 'test/storage/programBuilders';
import {MAX_LINK_LENGTH} from '../limits';
import {decodeProgramLink, encodeProgramLink, isProgramLink} from '../programLink';

const PROGRAM = buildFields({dataDisk: [buildEntry(2)]});
const LINK = encodeProgramLink(PROGRAM);

it('reads the fixture of version 1', () => {
    expect(decodeProgramLink(fs.readFileSync(`${__dirname}/fixtures/version-1-link.txt`, 'utf8'))).toMatchObject({name: 'Hello', kind: 'tool'});
});

it('round-trips any program that fits, without its thumbnail', () => {
    fc.assert(
        fc.property(programFieldsArbitrary, (fields) => {
            const link = encodeProgramLink(fields);
            fc.pre(link !== null);

            expect(decodeProgramLink(link)).toEqual({...fields, thumbnail: null});
        }),
        createPropertyOptions(200),
    );
});

it('uses only characters that are safe in a URL', () => {
    expect(LINK).toMatch(/^dotcade:\/\/import#[\w-]+$/);
});

it('gives no link for a program that is too large', () => {
    expect(encodeProgramLink(buildFields({dataDisk: [buildEntry(4, randomBytes(MAX_LINK_LENGTH))]}))).toBeNull();
});

it.each([
    ['inside a message', `Try my game: ${LINK} and tell me!`],
    ['wrapped by a mail program', LINK.replace(/.{72}/g, '$&\r\n')],
    ['in angle brackets', `<${LINK}>`],
    ['with an escaped hash', LINK.replace('#', '/%23')],
])('reads a link %s', (_, text) => {
    expect(decodeProgramLink(text)).toEqual(PROGRAM);
});

it.each([
    ['a truncated link', LINK.slice(0, 202)],
    ['a link without a program', 'dotcade://import#'],
    ['text without a link', 'hello'],
])('rejects %s', (_, text) => {
    expect(() => decodeProgramLink(text)).toThrow('DAMAGED_LINK');
});

it('tells an import link from a gallery link', () => {
    expect([LINK, 'dotcade://items/1'].map(isProgramLink)).toEqual([true, false]);
});
