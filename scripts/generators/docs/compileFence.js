import {createInstance} from 'i18next';
import {BasicError} from 'core/basic/BasicError';
import {convertPngToUri} from 'core/image/dataUri';
import {encodeFramePng} from 'core/image/png';
import {describeBasicError} from 'app/i18n/describeBasicError';
import basicErrors from 'app/i18n/en/basicErrors.json';
import exampleData from '../../../content/docs/exampleData.json';
import {BUILT_IN_PROGRAMS, loadExampleDisk, runSample} from './runSample';

const ATTRIBUTE = /(\w+)=(?:"([^"]*)"|(\S+))/g;

const i18n = createInstance();
i18n.init({lng: 'en', resources: {en: {basicErrors}}, interpolation: {escapeValue: false}});

function getExampleData(name) {
    if (name && !exampleData[name]) {
        throw new Error(`data=${name} is not a key of exampleData.json.`);
    }
    return exampleData[name];
}

function renderPictureUri(emulatorOptions, script) {
    return convertPngToUri(encodeFramePng(runSample(emulatorOptions, script).frame));
}

function compileExample(sourceCode, {data: dataName, kind = 'game', script, picture: caption, output}) {
    const data = getExampleData(dataName);
    const picture = caption && {caption, uri: renderPictureUri({sourceCode, dataDisk: loadExampleDisk(data)}, script)};
    return {type: 'example', sourceCode, kind, data, script, picture, outputLines: output?.split('|')};
}

function compileMistake(sourceCode) {
    try {
        runSample({sourceCode, dataDisk: []}, 'wait:200');
    } catch (error) {
        if (error instanceof BasicError) {
            return {type: 'mistake', sourceCode, errorCode: error.code, line: error.line, ...describeBasicError(error, i18n.t)};
        }
        throw error;
    }
    throw new Error('The program of a mistake block raised no error.');
}

function compileScreenshot(caption, {tool, data, script}) {
    const emulatorOptions = {...BUILT_IN_PROGRAMS.get(tool), attachedDisk: loadExampleDisk(getExampleData(data)), isToolRun: true};
    return {type: 'screenshot', picture: {caption, uri: renderPictureUri(emulatorOptions, script)}};
}

const FENCE_COMPILERS = {
    basic: compileExample,
    excerpt: (sourceCode) => ({type: 'excerpt', sourceCode}),
    mistake: compileMistake,
    screenshot: compileScreenshot,
    colors: (caption) => ({type: 'colorChart', caption}),
};

/**
 * Pictures and error messages come from running the block's program, so they match the emulator.
 * @param {import('marked').Tokens.Code} token Its info string is a key of FENCE_COMPILERS, followed by `name=value` attributes.
 * @returns {import('core/docs/docsModel').Block}
 */
export function compileFence({lang: infoString, text}) {
    const [language] = infoString.split(' ');
    const attributes = Object.fromEntries([...infoString.matchAll(ATTRIBUTE)].map(([, name, quotedValue, value]) => [name, quotedValue ?? value]));
    try {
        return FENCE_COMPILERS[language](text, attributes);
    } catch (error) {
        throw new Error(`Cannot compile this "${language}" block of content/docs:\n${text}`, {cause: error});
    }
}
