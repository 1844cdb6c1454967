import {useCallback, useState} from 'react';

/**
 * The state of a sheet that is about one value. The value outlives `visible`, so the sheet keeps its content while it slides out.
 * @template Value
 * @returns {{value: Value | undefined, visible: boolean, open: (value?: Value) => void, close: () => void}}
 */
export function useSheetState() {
    const [state, setState] = useState({value: undefined, visible: false});
    const open = useCallback((value) => setState({value, visible: true}), []);
    const close = useCallback(() => setState((current) => ({...current, visible: false})), []);

    return {...state, open, close};
}
