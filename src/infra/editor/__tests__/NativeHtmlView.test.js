import 'test/editor/nativeEditorModules';
import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Linking} from 'react-native';
import WebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import {Commands} from 'react-native-webview/lib/RNCWebViewNativeComponent';
import {NativeHtmlView} from '../NativeHtmlView';

const HTML = '<p>Page</p>';

async function renderView() {
    const ref = createRef();
    const onMessage = jest.fn();
    await render(<NativeHtmlView ref={ref} html={HTML} title="Code editor" onMessage={onMessage} />);
    return {ref, onMessage};
}

function getNativeView() {
    return screen.getByLabelText('Code editor');
}

function emitNativeEvent(handlerName, nativeEvent) {
    return act(() => getNativeView().props[handlerName]({nativeEvent}));
}

beforeEach(() => jest.clearAllMocks());

describe('NativeHtmlView', () => {
    it('gives the native view the page', async () => {
        await renderView();

        expect(getNativeView().props.newSource).toMatchObject({html: HTML});
    });

    it('lets the page open the keyboard, without the system accessory bar', async () => {
        await renderView();

        expect(getNativeView().props).toMatchObject({hideKeyboardAccessoryView: true, keyboardDisplayRequiresUserAction: false});
    });

    it("passes on the page's messages", async () => {
        const {onMessage} = await renderView();

        await emitNativeEvent('onMessage', {data: 'ready'});

        expect(onMessage).toHaveBeenCalledWith('ready');
    });

    it('posts a message to the page', async () => {
        const {ref} = await renderView();

        ref.current.postMessage('load');

        expect(Commands.postMessage).toHaveBeenCalledWith(expect.anything(), 'load');
    });

    it('requests the focus', async () => {
        const {ref} = await renderView();

        ref.current.requestFocus();

        expect(Commands.requestFocus).toHaveBeenCalledTimes(1);
    });

    it('allows the load of its own page', async () => {
        await renderView();

        await emitNativeEvent('onShouldStartLoadWithRequest', {url: getNativeView().props.newSource.baseUrl, lockIdentifier: 1});

        expect(WebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, 1);
    });

    it.each(['https://example.invalid/', 'dotcade://import'])('neither loads nor opens %s', async (url) => {
        await renderView();

        await emitNativeEvent('onShouldStartLoadWithRequest', {url, lockIdentifier: 1});

        expect(WebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 1);
        expect(Linking.canOpenURL).not.toHaveBeenCalled();
    });

    it('replaces the native view when its process ends', async () => {
        await renderView();
        const firstView = getNativeView();

        await emitNativeEvent('onContentProcessDidTerminate', {});

        expect(getNativeView()).not.toBe(firstView);
    });
});
