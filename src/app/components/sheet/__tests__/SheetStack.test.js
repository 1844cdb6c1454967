import {act, renderHook} from '@testing-library/react-native';
import {SheetStack, useSheetStackEntry} from '../SheetStack';

function useTwoSheets({isSecondVisible}) {
    return {first: useSheetStackEntry(true), second: useSheetStackEntry(isSecondVisible)};
}

async function showSecondSheet() {
    const hook = await renderHook(useTwoSheets, {wrapper: SheetStack, initialProps: {isSecondVisible: false}});
    await hook.rerender({isSecondVisible: true});
    return hook;
}

it('does not present a second sheet while the first is presented', async () => {
    const {result} = await showSecondSheet();

    expect(result.current).toMatchObject({first: {isPresented: true, isTopmost: false}, second: {isPresented: false}});
});

it('presents the second sheet once the first is released', async () => {
    const {result} = await showSecondSheet();

    await act(result.current.first.releasePresentation);

    expect(result.current).toMatchObject({first: {isPresented: false}, second: {isPresented: true}});
});

it('presents the first sheet again after the second has closed', async () => {
    const {result, rerender} = await showSecondSheet();
    await act(result.current.first.releasePresentation);

    await rerender({isSecondVisible: false});
    await act(result.current.second.releasePresentation);

    expect(result.current.first).toMatchObject({isPresented: true, isTopmost: true});
});
