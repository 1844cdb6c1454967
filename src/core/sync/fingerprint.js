import {computeChecksum} from 'core/program/bytes';
import {encodeDataDisk} from 'core/program/dataDisk';
import {getChosenThumbnail} from 'core/program/program';
import {encodeUtf8} from 'core/program/text';

const DELETED_FINGERPRINT = 'deleted';

/**
 * Identifies the content that `hasSameContent` compares, so that a version can be compared with a base that is no longer stored.
 * @param {import('core/program/program').ProgramFields | null} fields Null for a deleted program.
 * @returns {string}
 */
export function computeFingerprint(fields) {
    if (fields === null) {
        return DELETED_FINGERPRINT;
    }
    const parts = [encodeUtf8(`${fields.kind} ${fields.name}`), encodeUtf8(fields.sourceCode), encodeDataDisk(fields.dataDisk), getChosenThumbnail(fields)];
    return parts.map((bytes) => (bytes ? `${bytes.length}:${computeChecksum(bytes)}` : '')).join(',');
}
