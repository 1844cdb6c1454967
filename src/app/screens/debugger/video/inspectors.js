import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PALETTE_COUNT} from 'core/assets/palettes';
import {formatAddress} from 'core/debugger/memoryMap';
import {listVisibleRects, readCharacterGrid, readGridCell, readPlaneGrid, readSprite, readSpriteGrid} from 'core/debugger/video/imageGrids';
import {readScrollOffset} from 'core/machine/Display';
import {CHARACTER_BYTES, CHARACTERS_START, PLANE_SIDE} from 'core/machine/registers';
import {GridInspector} from './GridInspector';
import {IndexStepper} from './IndexStepper';

/** @typedef {{memory: Uint8Array, size: {width: number, height: number}, control?: import('react').ReactNode}} InspectorProps */

/** The choice after the last palette. */
const AUTOMATIC_PALETTE = PALETTE_COUNT;

function readImageFields(grid, index) {
    const {character, palette, flipX, flipY, priority} = readGridCell(grid, index);
    return {character, palette, flip: `${flipX},${flipY}`, priority};
}

/**
 * The 256 characters, in the palettes that they are shown in or in one of the user's choice.
 * @param {InspectorProps} props
 */
export function CharacterInspector(props) {
    const {t} = useTranslation('debugger');
    const [index, setIndex] = useState(1);
    const [palette, setPalette] = useState(AUTOMATIC_PALETTE);
    const isAutomatic = palette === AUTOMATIC_PALETTE;
    const paletteTitle = isAutomatic ? t('video.automaticPalette') : t('video.palette', {index: palette});

    return (
        <GridInspector
            itemName="character"
            label={t('video.charactersLabel')}
            caption={t('video.charactersCaption')}
            title={t('video.character', {index})}
            grid={readCharacterGrid(props.memory, isAutomatic ? null : palette)}
            fields={{address: formatAddress(CHARACTERS_START + index * CHARACTER_BYTES)}}
            control={<IndexStepper itemName="palette" title={paletteTitle} index={palette} count={PALETTE_COUNT + 1} onChange={setPalette} />}
            selectedIndex={index}
            onSelect={setIndex}
            {...props}
        />
    );
}

/**
 * A whole background, with an outline around the part that is on the screen.
 * @param {InspectorProps & {plane: number}} props
 */
export function PlaneInspector({plane, ...props}) {
    const {t} = useTranslation('debugger');
    const [index, setIndex] = useState(0);
    const {memory} = props;
    const grid = readPlaneGrid(memory, plane);

    return (
        <GridInspector
            itemName="cell"
            label={t('video.planeLabel', {plane})}
            caption={t('video.planeCaption', {x: readScrollOffset(memory, 2 * plane), y: readScrollOffset(memory, 2 * plane + 1)})}
            title={t('video.cell', {x: index % PLANE_SIDE, y: Math.floor(index / PLANE_SIDE)})}
            grid={grid}
            visibleRects={listVisibleRects(memory, plane)}
            fields={readImageFields(grid, index)}
            selectedIndex={index}
            onSelect={setIndex}
            {...props}
        />
    );
}

/**
 * The 64 sprites.
 * @param {InspectorProps} props
 */
export function SpriteInspector(props) {
    const {t} = useTranslation('debugger');
    const grid = readSpriteGrid(props.memory);
    const [index, setIndex] = useState(Math.max(0, grid.imageSpans.findIndex(Boolean)));
    const {x, y, span, isOff} = readSprite(props.memory, index);

    return (
        <GridInspector
            hasGridLines
            itemName="sprite"
            label={t('video.spritesLabel')}
            caption={t('video.spritesCaption', {count: grid.imageSpans.filter(Boolean).length})}
            title={t('video.sprite', {index})}
            grid={grid}
            fields={{position: isOff ? t('video.spriteOff') : `${x},${y}`, size: span - 1, ...readImageFields(grid, index)}}
            selectedIndex={index}
            onSelect={setIndex}
            {...props}
        />
    );
}
