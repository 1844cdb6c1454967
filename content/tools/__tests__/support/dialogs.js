import {getButtonPoint} from './ToolConsole';

/** The buttons of the dialog pages that both tools have. */
export const DialogButton = {
    CLOSE: getButtonPoint(18, 2),
    NEXT_TOPIC: getButtonPoint(16, 2),
    OPEN_ENTRY: getButtonPoint(9, 14),
    DISCARD: getButtonPoint(9, 14),
};

/** Returns the screen point of entry `index` in the list of entries. */
export function getEntryPoint(index) {
    return getButtonPoint(1 + (index % 6) * 3, 4 + Math.floor(index / 6) * 2);
}
