import {IframeHtmlView} from './IframeHtmlView';

/** @returns {object} Adapters by port name. */
export function createBrowserEditorAdapters() {
    return {HtmlView: IframeHtmlView};
}
