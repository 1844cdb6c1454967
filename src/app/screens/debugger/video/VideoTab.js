import {EyeOff} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {DisplayFlag} from 'core/machine/registers';
import {Chip} from 'app/components';
import {ChipRow} from '../ChipRow';
import {CharacterInspector, PlaneInspector, SpriteInspector} from './inspectors';
import {LayerSwitch} from './LayerSwitch';
import {PaletteGrid} from './PaletteGrid';

const VIEW_NAMES = ['characters', 'bg0', 'bg1', 'sprites', 'palettes'];
const LAYER_FLAGS = {bg0: DisplayFlag.BG0, bg1: DisplayFlag.BG1, sprites: DisplayFlag.SPRITES};

/**
 * Video memory as pictures.
 * @param {object} props
 * @param {import('core/debugger/debugState').DebugState} props.state
 * @param {{width: number, height: number}} props.size
 * @param {(layerFlag: number) => void} props.onToggleLayer
 */
export function VideoTab({state: {memory, hiddenLayers}, size, onToggleLayer}) {
    const {t} = useTranslation('debugger');
    const [view, setView] = useState('characters');
    const layerFlag = LAYER_FLAGS[view];
    const control = <LayerSwitch name={t(`video.views.${view}`)} isShown={(hiddenLayers & layerFlag) === 0} onToggle={() => onToggleLayer(layerFlag)} />;

    return (
        <>
            <ChipRow role="radiogroup" aria-label={t('tabs.video')}>
                {VIEW_NAMES.map((name) => (
                    <Chip
                        key={name}
                        label={t(`video.views.${name}`)}
                        icon={hiddenLayers & LAYER_FLAGS[name] ? EyeOff : undefined}
                        isSelected={name === view}
                        style={styles.chip}
                        onPress={() => setView(name)}
                    />
                ))}
            </ChipRow>
            <ScrollView key={view}>
                {view === 'characters' && <CharacterInspector memory={memory} size={size} />}
                {view === 'bg0' && <PlaneInspector plane={0} memory={memory} size={size} control={control} />}
                {view === 'bg1' && <PlaneInspector plane={1} memory={memory} size={size} control={control} />}
                {view === 'sprites' && <SpriteInspector memory={memory} size={size} control={control} />}
                {view === 'palettes' && <PaletteGrid memory={memory} />}
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    chip: {paddingHorizontal: 10},
});
