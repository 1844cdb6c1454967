import 'app/i18n';
import {createNavigationContainerRef, NavigationContainer, StackActions} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, Button, DeviceEventEmitter, Platform} from 'react-native';
import {AUTOSAVE_DELAY_MS} from 'core/editing/SourceBuffer';
import {PageEvent, PageRequest} from 'editor/protocol';
import {AppProviders} from 'app/providers/AppProviders';
import {useBreakpoints} from 'app/providers/BreakpointsProvider';
import {createTestServices} from 'test/renderScreen';
import {EditorScreen} from '../EditorScreen';

const Stack = createNativeStackNavigator();
const OTHER_ROUTE_NAMES = ['Library', 'Docs', 'GalleryItem', 'History', 'ProgramData', 'Publish'];
const OTHER_ID = '7b0c2f6e-52a1-4c58-9d0e-3f1a6b8c9d20';

function EmptyScreen() {
    return null;
}

function FakeConsoleScreen({route}) {
    const {lines, toggleLine} = useBreakpoints(route.params.programRef);
    return <Button title={`Breakpoints: ${lines}`} onPress={() => toggleLine(1)} />;
}

async function openEditor(fields) {
    const services = await createTestServices();
    const {programStore, editorPage} = services;
    const {id} = await programStore.createProgram({name: 'Game', sourceCode: 'CLS', ...fields});
    const programRef = {source: 'library', id};
    const navigation = createNavigationContainerRef();
    await render(
        <AppProviders services={services}>
            <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                    {OTHER_ROUTE_NAMES.map((name) => (
                        <Stack.Screen key={name} name={name} component={EmptyScreen} />
                    ))}
                    <Stack.Screen name="Console" component={FakeConsoleScreen} />
                    <Stack.Screen name="Editor" component={EditorScreen} />
                </Stack.Navigator>
            </NavigationContainer>
        </AppProviders>,
    );
    await act(() => navigation.navigate('Editor', {programRef}));
    await screen.findByText('Saved');
    const readStoredSource = async () => (await programStore.loadProgram(id)).sourceCode;
    return {id, programRef, programStore, editorPage, navigation, readStoredSource};
}

function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// The wait lets a sheet finish its animation, and is too short for an autosave.
async function pressButton(name) {
    await fireEvent.press(screen.getByRole('button', {name}));
    await advanceTime(AUTOSAVE_DELAY_MS / 4);
}

function getLastRequest(editorPage, type) {
    return editorPage.requests.findLast((request) => request.type === type);
}

beforeEach(() => {
    jest.useFakeTimers();
    AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

describe('storage', () => {
    it('saves at once when the app is left within the autosave delay', async () => {
        const {editorPage, readStoredSource} = await openEditor();
        await act(() => editorPage.typeText(' 1'));

        await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
        await advanceTime(0);

        expect(await readStoredSource()).toBe('CLS 1');
    });

    it('holds the edit lock while it is open', async () => {
        const {id, programStore} = await openEditor();

        expect(programStore.hasEditLock(id)).toBe(true);
    });

    it('releases the edit lock when it closes', async () => {
        const {id, programStore} = await openEditor();

        await pressButton('Back');

        expect(programStore.hasEditLock(id)).toBe(false);
    });

    it('applies later edits to a source that was stored from elsewhere', async () => {
        const {id, programStore, editorPage, readStoredSource} = await openEditor();
        await act(() => programStore.updateProgram(id, {sourceCode: "' CREDIT\nCLS"}));

        await act(() => editorPage.typeText(' 1'));
        await advanceTime(AUTOSAVE_DELAY_MS);

        expect(await readStoredSource()).toBe("' CREDIT\nCLS 1");
    });

    it('gives a restarted page the unsaved text and the cursor', async () => {
        const {editorPage} = await openEditor();
        await act(() => editorPage.typeText(' 1'));
        await act(() => editorPage.emitEvent(PageEvent.CURSOR_MOVED, {cursorOffset: 5}));

        await act(() => editorPage.emitEvent(PageEvent.READY));

        expect(getLastRequest(editorPage, PageRequest.LOAD)).toMatchObject({text: 'CLS 1', cursorOffset: 5});
    });

    it('offers to try again if the program cannot be loaded', async () => {
        const {navigation} = await openEditor();

        await act(() => navigation.dispatch(StackActions.replace('Editor', {programRef: {source: 'library', id: OTHER_ID}})));

        expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
    });
});

describe('Run', () => {
    it('saves first', async () => {
        const {editorPage, readStoredSource} = await openEditor();
        await act(() => editorPage.typeText(' 1'));

        await pressButton('Run');

        expect(await readStoredSource()).toBe('CLS 1');
    });

    it('does not start an older version when the save fails', async () => {
        const {editorPage, programStore, navigation} = await openEditor();
        jest.spyOn(programStore, 'updateProgram').mockRejectedValueOnce(new Error('ENOSPC'));
        await act(() => editorPage.typeText(' 1'));

        await pressButton('Run');

        expect(navigation.getCurrentRoute().name).toBe('Editor');
    });

    it("shares the page's breakpoints with the Console", async () => {
        const {editorPage} = await openEditor({sourceCode: 'CLS\nEND'});
        await act(() => editorPage.emitEvent(PageEvent.BREAKPOINTS_CHANGED, {lines: [2]}));

        await pressButton('Run');
        await pressButton('Breakpoints: 2');

        expect(getLastRequest(editorPage, PageRequest.SET_BREAKPOINTS).lines).toEqual([1, 2]);
    });

    it('is followed by the line that the Console asks for', async () => {
        const {editorPage, programRef, navigation} = await openEditor();
        await pressButton('Run');

        await act(() => navigation.dispatch(StackActions.popTo('Editor', {programRef, line: 7})));

        expect(getLastRequest(editorPage, PageRequest.GO_TO_LINE).line).toBe(7);
    });
});

describe('navigation', () => {
    // On iOS a menu action waits for the modal's onDismiss, which Jest's Modal never calls.
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
    });

    it.each([
        ['Data', 'ProgramData'],
        ['Version history', 'History'],
        ['Publish', 'Publish'],
    ])('opens %s from the menu', async (label, name) => {
        const {id, navigation} = await openEditor();

        await pressButton('More');
        await pressButton(label);

        expect(navigation.getCurrentRoute()).toMatchObject({name, params: {programId: id}});
    });

    it('starts the debugger from the menu', async () => {
        const {programRef, navigation} = await openEditor();

        await pressButton('More');
        await pressButton('Debug');

        expect(navigation.getCurrentRoute()).toMatchObject({name: 'Console', params: {programRef, debug: 'start'}});
    });

    it('opens the Docs at the command under the cursor', async () => {
        const {editorPage, navigation} = await openEditor();
        await act(() => editorPage.emitEvent(PageEvent.CONTEXT_CHANGED, {command: 'CLS'}));

        await pressButton('Docs');

        expect(navigation.getCurrentRoute()).toMatchObject({name: 'Docs', params: {command: 'CLS'}});
    });

    it("opens a copy's origin", async () => {
        const {navigation} = await openEditor({originId: OTHER_ID, originTitle: 'Hill Runner'});

        await fireEvent.press(screen.getByRole('link', {name: 'Based on Hill Runner'}));

        expect(navigation.getCurrentRoute()).toMatchObject({name: 'GalleryItem', params: {itemId: OTHER_ID}});
    });
});

describe('the symbol bar', () => {
    it('closes with the on-screen keyboard', async () => {
        const {editorPage} = await openEditor();
        await act(() => editorPage.emitEvent(PageEvent.FOCUSED));
        const symbolKey = screen.getByRole('button', {name: '$'});

        await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

        expect(symbolKey).not.toBeOnTheScreen();
    });
});
