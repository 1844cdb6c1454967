import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {PageEvent, PageRequest} from 'editor/protocol';

/** Stands in for the editor page, which needs a DOM. It records the app's requests and lets a test emit the page's events. */
export class FakeEditorPage {
    /** @type {object[]} */
    requests = [];
    /** The text that the page would show. */
    text = '';

    #textVersion = 0;
    #onMessage = null;

    /** @param {(data: string) => void} onMessage */
    start(onMessage) {
        this.#onMessage = onMessage;
        this.emitEvent(PageEvent.READY);
    }

    /** @param {string} data */
    receiveMessage(data) {
        const request = JSON.parse(data);
        this.requests.push(request);
        if (request.type === PageRequest.LOAD || request.type === PageRequest.REPLACE_TEXT) {
            this.text = request.text;
            this.#textVersion = request.textVersion;
        }
    }

    /**
     * @param {PageEvent} type
     * @param {object} [payload]
     */
    emitEvent(type, payload) {
        this.#onMessage(JSON.stringify({type, ...payload}));
    }

    /** @param {string} insert Is typed at the end of the text. */
    typeText(insert) {
        const changes = [{from: this.text.length, to: this.text.length, insert}];
        this.text += insert;
        this.emitEvent(PageEvent.TEXT_CHANGED, {changes, textVersion: this.#textVersion});
    }
}

/**
 * @param {FakeEditorPage} page
 * @returns {import('react').ComponentType<import('core/ports/htmlView').HtmlViewProps>} An HtmlView that is connected to `page`.
 */
export function createFakeHtmlView(page) {
    return function FakeHtmlView({title, onMessage, ref}) {
        useImperativeHandle(ref, () => ({postMessage: (data) => page.receiveMessage(data), requestFocus() {}}), []);
        useEffect(() => {
            // A real page starts after the effects of the view's ancestors have run.
            Promise.resolve().then(() => page.start(onMessage));
        }, [onMessage]);

        return <View aria-label={title} />;
    };
}
