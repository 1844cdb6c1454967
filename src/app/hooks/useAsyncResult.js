import {useCallback, useEffect, useState} from 'react';

/**
 * Runs `loadValue` on mount and whenever its identity changes. For local data; server data goes through TanStack Query.
 * @template Value
 * @param {() => Promise<Value>} loadValue
 * @returns {{value?: Value, error?: Error, reload: () => void}} Neither `value` nor `error` is set during the first load or a `reload`.
 */
export function useAsyncResult(loadValue) {
    const [result, setResult] = useState({});
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        let isCurrent = true;
        loadValue().then(
            (value) => isCurrent && setResult({value}),
            (error) => isCurrent && setResult({error}),
        );
        return () => {
            isCurrent = false;
        };
    }, [attemptCount, loadValue]);

    const reload = useCallback(() => {
        setResult({});
        setAttemptCount((count) => count + 1);
    }, []);

    return {...result, reload};
}
