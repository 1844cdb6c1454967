// The native projects repeat a few of the app's values, and no compiler compares them.
import fs from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../../app.json';
import {version} from '../../../package.json';
import {FONTS, THEMES} from '../theme/tokens';

const ANDROID_SOURCES = 'android/app/src/main';

function readProjectFile(filePath) {
    return fs.readFileSync(path.join(__dirname, '..', '..', '..', filePath), 'utf8');
}

it('gives the iOS app the version of package.json', () => {
    expect(readProjectFile('ios/Dotcade.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
});

it('mounts the component that index.js registers', () => {
    expect(readProjectFile('ios/Dotcade/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
    expect(readProjectFile(`${ANDROID_SOURCES}/java/app/dotcade/MainActivity.kt`)).toContain(`getMainComponentName(): String = "${appName}"`);
});

it.each(Object.values(FONTS))('bundles and declares the font %s on iOS', (family) => {
    expect(readProjectFile('ios/Dotcade.xcodeproj/project.pbxproj')).toContain(`/* ${family}.ttf in Resources */,`);
    expect(readProjectFile('ios/Dotcade/Info.plist')).toContain(`<string>${family}.ttf</string>`);
});

it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
])('launches on the %s canvas color on Android', (scheme, directory) => {
    expect(readProjectFile(`${ANDROID_SOURCES}/res/${directory}/colors.xml`)).toContain(`<color name="canvas">${THEMES[scheme].colors.canvas}</color>`);
});
