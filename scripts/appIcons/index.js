// Writes the icons and launch images of both native projects from artwork.js. The output is committed.
import fs from 'node:fs';
import path from 'node:path';
import {encode} from 'fast-png';
import {PROJECT_DIRECTORY} from '../projectDirectory';
import {getIconColor, getMarkColor, getSilhouetteColor} from './artwork';

const IOS_CATALOG = 'ios/Dotcade/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

// `gridSize` is the side of the image in artwork pixels, and `scale` the side of an artwork pixel in image pixels.
const IMAGES = [
    // The App Store rejects an icon with an alpha channel.
    {filePath: `${IOS_CATALOG}/AppIcon.appiconset/default.png`, getColor: getIconColor, gridSize: 32, scale: 32, channels: 3},
    {filePath: `${IOS_CATALOG}/AppIcon.appiconset/dark.png`, getColor: getMarkColor, gridSize: 32, scale: 32},
    {filePath: `${IOS_CATALOG}/LaunchMark.imageset/mark@2x.png`, getColor: getMarkColor, gridSize: 24, scale: 10},
    {filePath: `${IOS_CATALOG}/LaunchMark.imageset/mark@3x.png`, getColor: getMarkColor, gridSize: 24, scale: 15},
    {filePath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`, getColor: getMarkColor, gridSize: 24, scale: 8},
    // The mark must fit a circle of 66 dp in an adaptive layer of 108 dp, and one of 192 dp in the launch image of 288 dp.
    {filePath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`, getColor: getMarkColor, gridSize: 54, scale: 8},
    {filePath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_monochrome.png`, getColor: getSilhouetteColor, gridSize: 54, scale: 8},
    {filePath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`, getColor: getMarkColor, gridSize: 64, scale: 18},
    {filePath: 'android/app/src/main/ic_launcher-playstore.png', getColor: getIconColor, gridSize: 32, scale: 16},
];

function renderPng({getColor, gridSize, scale, channels = 4}) {
    const size = gridSize * scale;
    const convertToGrid = (coordinate) => Math.floor(coordinate / scale) - gridSize / 2;
    const data = Buffer.alloc(size * size * channels);
    for (let y = 0; y < size; y++) {
        for (let x = 0; x < size; x++) {
            const color = getColor(convertToGrid(x), convertToGrid(y));
            if (color) {
                data.write(`${color.slice(1)}FF`, (y * size + x) * channels, channels, 'hex');
            }
        }
    }
    return encode({width: size, height: size, channels, data}, {zlib: {level: 9}});
}

for (const image of IMAGES) {
    const outputPath = path.join(PROJECT_DIRECTORY, image.filePath);
    fs.mkdirSync(path.dirname(outputPath), {recursive: true});
    fs.writeFileSync(outputPath, renderPng(image));
}
