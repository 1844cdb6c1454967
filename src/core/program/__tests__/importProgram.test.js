import fc from 'fast-check';
import {zipSync} from 'fflate';
import {createPropertyOptions} from 'test/propertyOptions';
import {programFieldsArbitrary} from 'test/storage/programArbitraries';
import {buildEntry, buildFields, buildThumbnail} from 'test/storage/programBuilders';
import {encodeArchive} from '../archive';
import {readProgramFile} from '../importProgram';
import {MAX_FILE_BYTES, MAX_SOURCE_BYTES} from '../limits';
import {formatNxText} from '../nxFormat';
import {ProgramFileError} from '../ProgramFileError';

const PROGRAM = buildFields({name: 'Hello', sourceCode: '\' Café\nPRINT "HI"\n', dataDisk: [buildEntry(4, [10, 255], 'LEVEL')]});
const NX_TEXT = formatNxText(PROGRAM);

function importFile(fileName, contents) {
    return readProgramFile({fileName, bytes: new Uint8Array(Buffer.from(contents))});
}

it('gives the same program after export to a file and import', () => {
    fc.assert(
        fc.property(programFieldsArbitrary, (fields) => expect(importFile('export.dotcade', encodeArchive(fields))).toEqual(fields)),
        createPropertyOptions(200),
    );
});

it.each(['Hello.dotcade.zip', 'attachment.bin', '1042'])('recognizes an archive named %s', (fileName) => {
    expect(importFile(fileName, encodeArchive(PROGRAM))).toEqual(PROGRAM);
});

it.each([
    ['LF line ends', NX_TEXT],
    ['CRLF line ends', NX_TEXT.replace(/\n/g, '\r\n')],
    ['CR line ends', NX_TEXT.replace(/\n/g, '\r')],
    ['no final line end', NX_TEXT.trimEnd()],
    ['a UTF-8 byte order mark', `\uFEFF${NX_TEXT}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${NX_TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${NX_TEXT}`, 'utf16le').swap16()],
    ['no-break spaces in the data', NX_TEXT.replace('0AFF', '0A\u00A0FF')],
])('reads text with %s', (_, contents) => {
    expect(importFile('Hello.nx', contents)).toEqual(PROGRAM);
});

it.each([
    ['GAME.BAS', 'GAME'],
    ['My game.nx.txt', 'My game'],
    ['Racer 1.2', 'Racer 1.2'],
    [`${'a'.repeat(60)}.txt`, 'a'.repeat(40)],
    ['.nx', 'Untitled'],
])('names the program from %s "%s"', (fileName, expectedName) => {
    expect(importFile(fileName, 'END').name).toBe(expectedName);
});

it('imports data without source as an asset pack', () => {
    expect(importFile('Tiles.nx', '\n#2:MAIN CHARACTERS\nFF').kind).toBe('asset');
});

it('imports an empty file', () => {
    expect(importFile('Empty.nx', '')).toMatchObject({kind: 'game', sourceCode: '', dataDisk: []});
});

it('measures the source after converting its line ends', () => {
    expect(importFile('Long.bas', 'A\r\n'.repeat(MAX_SOURCE_BYTES / 2)).sourceCode).toHaveLength(MAX_SOURCE_BYTES);
});

it.each([
    ['a file over the limit', 'big.nx', new Uint8Array(MAX_FILE_BYTES + 1), 'FILE_TOO_LARGE'],
    ['source over the limit in UTF-8', 'big.bas', 'é'.repeat(MAX_SOURCE_BYTES / 2 + 1), 'SOURCE_TOO_LARGE'],
    ['an unknown extension', 'letter.rtf', '{\\rtf1 PRINT}', 'UNSUPPORTED_FILE_TYPE'],
    ['a picture with a text extension', 'photo.txt', buildThumbnail(1), 'UNSUPPORTED_FILE_TYPE'],
    ['a zip of something else', 'letter.docx', zipSync({'document.xml': new Uint8Array(9)}), 'UNSUPPORTED_FILE_TYPE'],
    ['an archive that is not a zip', 'game.dotcade', '<html>', 'DAMAGED_FILE'],
])('rejects %s', (_, fileName, contents, code) => {
    expect(() => importFile(fileName, contents)).toThrow(code);
});

it('throws only ProgramFileError for any mutated text', () => {
    fc.assert(
        fc.property(fc.array(fc.tuple(fc.nat(NX_TEXT.length - 1), fc.nat(255))), (mutations) => {
            const bytes = Buffer.from(NX_TEXT);
            mutations.forEach(([offset, byte]) => bytes.set([byte], offset));

            try {
                return importFile('Hello.nx', bytes).name === 'Hello';
            } catch (error) {
                return error instanceof ProgramFileError;
            }
        }),
        createPropertyOptions(2000),
    );
});
