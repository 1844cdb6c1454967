import fc from 'fast-check';
import {setEntry} from 'core/program/dataDisk';
import {pickProgramFields, PROGRAM_KINDS} from 'core/program/program';
import {normalizeProgramName} from 'core/program/programName';
import {normalizeText} from 'core/program/text';
import {buildThumbnail} from './programBuilders';

/**
 * @param {fc.Arbitrary<string>} [commentArbitrary]
 * @returns {fc.Arbitrary<import('core/program/dataDisk').DataDisk>}
 */
export function createDiskArbitrary(commentArbitrary = fc.string({unit: 'binary', maxLength: 31})) {
    const entryArbitrary = fc.record({index: fc.nat(15), comment: commentArbitrary, bytes: fc.uint8Array({maxLength: 2304, size: 'medium'})});
    return fc.array(entryArbitrary, {maxLength: 16}).map((entries) => entries.reduce(setEntry, []));
}

/** Any valid program, with the fields that an archive holds. */
export const programFieldsArbitrary = fc
    .tuple(
        fc.record({
            name: fc.string({unit: 'grapheme', maxLength: 50}).map(normalizeProgramName).filter(Boolean),
            kind: fc.constantFrom(...PROGRAM_KINDS),
            sourceCode: fc.array(fc.string({unit: 'grapheme'}), {size: 'medium'}).map((lines) => normalizeText(lines.join('\n'))),
            dataDisk: createDiskArbitrary(),
            thumbnail: fc.constantFrom(null, buildThumbnail(7)),
        }),
        fc.option(
            fc.record({originId: fc.uuid(), originTitle: fc.string({unit: 'binary', maxLength: 60}), originHandle: fc.stringMatching(/^[a-z0-9_]{3,20}$/)}),
        ),
    )
    .map(([fields, origin]) => pickProgramFields({...fields, ...origin}));
