import {NativeHtmlView} from './NativeHtmlView';

/** @returns {object} Adapters by port name. */
export function createNativeEditorAdapters() {
    return {HtmlView: NativeHtmlView};
}
