import {createContext, useCallback, useContext, useEffect, useId, useMemo, useReducer} from 'react';

const SheetStackContext = createContext(null);
const EMPTY_STACK = {visibleIds: [], presentedId: null};

function reduceStack(stack, {type, id}) {
    const otherIds = stack.visibleIds.filter((visibleId) => visibleId !== id);
    switch (type) {
        case 'show':
            return {visibleIds: [...otherIds, id], presentedId: stack.presentedId ?? id};
        case 'hide':
            return {...stack, visibleIds: otherIds};
        case 'release':
            return stack.presentedId === id ? {...stack, presentedId: stack.visibleIds.at(-1) ?? null} : stack;
    }
}

/**
 * Presents the sheets among its descendants one at a time, because an iOS view controller presents only one modal.
 * The sheet that became visible last takes precedence, and an earlier one returns when it closes.
 * @param {{children: import('react').ReactNode}} props
 */
export function SheetStack({children}) {
    const [stack, dispatch] = useReducer(reduceStack, EMPTY_STACK);
    const value = useMemo(() => ({stack, dispatch}), [stack]);

    return <SheetStackContext value={value}>{children}</SheetStackContext>;
}

/**
 * Registers a sheet with the nearest `SheetStack`.
 * @param {boolean} visible
 * @returns {{isPresented: boolean, isTopmost: boolean, releasePresentation: () => void}} A sheet that is presented but not topmost must
 *     dismiss its modal and then call `releasePresentation`.
 */
export function useSheetStackEntry(visible) {
    const {stack, dispatch} = useContext(SheetStackContext);
    const id = useId();
    const releasePresentation = useCallback(() => dispatch({type: 'release', id}), [dispatch, id]);

    useEffect(() => {
        if (visible) {
            dispatch({type: 'show', id});
            return () => dispatch({type: 'hide', id});
        }
    }, [dispatch, id, visible]);
    useEffect(() => releasePresentation, [releasePresentation]);

    return {isPresented: stack.presentedId === id, isTopmost: stack.visibleIds.at(-1) === id, releasePresentation};
}
