import {ProgramFileError, ProgramFileErrorCode} from 'core/program/ProgramFileError';
import {formatSize} from './format';

/**
 * @param {Error} error A `ProgramFileError`, or an I/O error.
 * @param {import('i18next').TFunction} t
 * @returns {{title: string, cause: string}}
 */
export function describeImportError(error, t) {
    if (!(error instanceof ProgramFileError)) {
        return {title: t('files:error.ioTitle'), cause: t('files:error.io')};
    }
    const {code, parameters, line} = error;
    return {
        title: t(code === ProgramFileErrorCode.NEWER_VERSION ? 'files:error.newerTitle' : 'files:error.title'),
        cause: t(`files:cause.${code}`, {...parameters, line, maxSize: formatSize(parameters.maxBytes ?? 0)}),
    };
}
