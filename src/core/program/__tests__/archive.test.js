import fs from 'node:fs';
import fc from 'fast-check';
import {unzipSync, Zip, ZipDeflate, zipSync} from 'fflate';
import {createPropertyOptions} from 'test/propertyOptions';
import {programFieldsArbitrary} from 'test/storage/programArbitraries';
import {buildEntry, buildFields, buildThumbnail} from 'test/storage/programBuilders';
import {decodeArchive, encodeArchive} from '../archive';
import {computeChecksum} from '../bytes';
import {MAX_DISK_BYTES, MAX_SOURCE_BYTES} from '../limits';
import {ProgramFileError} from '../ProgramFileError';
import {decodeUtf8, encodeUtf8} from '../text';

const PROGRAM = buildFields({dataDisk: [buildEntry(2)], thumbnail: buildThumbnail(9)});
const ARCHIVE = encodeArchive(PROGRAM);

function buildArchive({files = {}, manifest = {}}) {
    const {'manifest.json': manifestBytes, ...contentFiles} = {...unzipSync(ARCHIVE), ...files};
    const checksums = Object.fromEntries(Object.entries(contentFiles).map(([fileName, bytes]) => [fileName, computeChecksum(bytes)]));
    return zipSync({'manifest.json': encodeUtf8(JSON.stringify({...JSON.parse(decodeUtf8(manifestBytes)), checksums, ...manifest})), ...contentFiles});
}

function decodeOrGetError(archive) {
    try {
        return decodeArchive(archive);
    } catch (error) {
        return error;
    }
}

it('keeps a chosen thumbnail chosen', () => {
    expect(decodeArchive(encodeArchive({...PROGRAM, isThumbnailChosen: true})).isThumbnailChosen).toBe(true);
});

it('ignores isThumbnailChosen in an archive without a thumbnail', () => {
    expect(decodeArchive(encodeArchive({...PROGRAM, thumbnail: null, isThumbnailChosen: true})).isThumbnailChosen).toBe(false);
});

it('reads the fixture of version 1', () => {
    const fields = decodeArchive(new Uint8Array(fs.readFileSync(`${__dirname}/fixtures/version-1.dotcade`)));

    expect(fields).toMatchObject({
        name: 'Hello',
        kind: 'tool',
        sourceCode: '\' Café\nPRINT "HI"\n',
        dataDisk: [buildEntry(1, [5, 63, 47, 0], 'MAIN PALETTES')],
        thumbnail: expect.any(Uint8Array),
        originId: '0b0e7a52-6f0c-4d0e-9a55-3f1f4a1c2d10',
        originTitle: 'Hop Hill',
        originHandle: 'dotcade',
    });
});

it('round-trips any program', () => {
    fc.assert(
        fc.property(programFieldsArbitrary, (fields) => expect(decodeArchive(encodeArchive(fields))).toEqual(fields)),
        createPropertyOptions(200),
    );
});

it('round-trips a program at both size limits', () => {
    const fields = buildFields({sourceCode: 'A'.repeat(MAX_SOURCE_BYTES), dataDisk: [buildEntry(4, new Uint8Array(MAX_DISK_BYTES))]});

    expect(decodeArchive(encodeArchive(fields))).toEqual(fields);
});

it('reads an archive from a streaming writer, with the manifest last', () => {
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    for (const [fileName, bytes] of Object.entries(unzipSync(ARCHIVE)).reverse()) {
        const file = new ZipDeflate(fileName);
        zip.add(file);
        file.push(bytes, true);
    }
    zip.end();

    expect(decodeArchive(new Uint8Array(Buffer.concat(chunks)))).toEqual(PROGRAM);
});

it('leaves out the link to the published item', () => {
    expect(decodeArchive(encodeArchive({...PROGRAM, publishedItemId: 'item'})).publishedItemId).toBeNull();
});

it('gives the original content or a ProgramFileError for any mutated archive', () => {
    const mutationsArbitrary = fc.array(fc.tuple(fc.nat(ARCHIVE.length - 1), fc.nat(255)), {maxLength: 4});
    const lengthArbitrary = fc.oneof(fc.constant(ARCHIVE.length), fc.nat(ARCHIVE.length));

    fc.assert(
        fc.property(mutationsArbitrary, lengthArbitrary, (mutations, length) => {
            const archive = ARCHIVE.slice();
            mutations.forEach(([offset, byte]) => archive.set([byte], offset));

            const result = decodeOrGetError(archive.subarray(0, length));

            if (!(result instanceof ProgramFileError)) {
                expect(result).toMatchObject({sourceCode: PROGRAM.sourceCode, dataDisk: PROGRAM.dataDisk});
            }
        }),
        createPropertyOptions(3000),
    );
});

it.each([
    ['a newer version', {manifest: {version: 2, kind: 'font'}}, 'NEWER_VERSION'],
    ['another format', {manifest: {format: 'other'}}, 'UNSUPPORTED_FILE_TYPE'],
    ['a blank name', {manifest: {name: ' '}}, 'DAMAGED_FILE'],
    ['an unknown kind', {manifest: {kind: 'font'}}, 'DAMAGED_FILE'],
    ['an origin id that is not a UUID', {manifest: {origin: {id: '../me', title: 'A', handle: 'abc'}}}, 'DAMAGED_FILE'],
    ['a wrong checksum', {manifest: {checksums: {'source.bas': '00000000', 'disk.bin': '00000000'}}}, 'DAMAGED_FILE'],
    ['a thumbnail that is not a 160 × 128 PNG', {files: {'thumbnail.png': new Uint8Array(64)}}, 'DAMAGED_FILE'],
    ['too much source', {files: {'source.bas': new Uint8Array(MAX_SOURCE_BYTES + 1)}}, 'SOURCE_TOO_LARGE'],
    ['too much data', {files: {'disk.bin': new Uint8Array(2 * MAX_DISK_BYTES)}}, 'DISK_TOO_LARGE'],
])('rejects %s', (_, changes, code) => {
    expect(() => decodeArchive(buildArchive(changes))).toThrow(code);
});

it('rejects too much source when the zip header understates its size', () => {
    const archive = buildArchive({files: {'source.bas': new Uint8Array(8 * MAX_SOURCE_BYTES)}});
    const originalSizeOffset = Buffer.from(archive).indexOf('source.bas') - 8;
    new DataView(archive.buffer).setUint32(originalSizeOffset, 10, true);

    expect(() => decodeArchive(archive)).toThrow('SOURCE_TOO_LARGE');
});
