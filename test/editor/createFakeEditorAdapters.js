import {createFakeHtmlView, FakeEditorPage} from './FakeHtmlView';

/** @returns {object} Adapters by port name, and `editorPage`, through which a test drives the page in `HtmlView`. */
export function createFakeEditorAdapters() {
    const editorPage = new FakeEditorPage();
    return {HtmlView: createFakeHtmlView(editorPage), editorPage};
}
