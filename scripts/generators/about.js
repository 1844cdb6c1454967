import fs from 'node:fs';
import path from 'node:path';
import {dependencies, version} from '../../package.json';
import {PROJECT_DIRECTORY} from '../projectDirectory';

const FONT_LICENSE_FILES = {'JetBrains Mono': 'JetBrainsMono-OFL.txt', Silkscreen: 'Silkscreen-OFL.txt'};

// Joins hard-wrapped lines, so that paragraphs wrap to the phone's width.
function readLicenseText(filePath) {
    return fs
        .readFileSync(filePath, 'utf8')
        .replaceAll('\r', '')
        .replace(/(?<=\S) *\n *(?=\w)/g, ' ')
        .trim();
}

function describeFont([name, fileName]) {
    return {name, license: 'OFL-1.1', text: readLicenseText(path.join(PROJECT_DIRECTORY, 'assets', 'fonts', fileName))};
}

function describeLibrary(name) {
    const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
    const {license} = JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
    const licenseFileName = fs.readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
    return {name, license, text: licenseFileName ? readLicenseText(path.join(directory, licenseFileName)) : `https://spdx.org/licenses/${license}`};
}

/** @returns {{version: string, fonts: object[], libraries: object[]}} The content of the About screen. */
export default function generateAbout() {
    return {version, fonts: Object.entries(FONT_LICENSE_FILES).map(describeFont), libraries: Object.keys(dependencies).map(describeLibrary)};
}
