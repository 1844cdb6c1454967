import {useEffect, useState} from 'react';

/**
 * @template Value
 * @param {Value} value
 * @param {number} delayMs
 * @returns {Value} The last `value` that stayed the same for `delayMs`.
 */
export function useDebouncedValue(value, delayMs) {
    const [debouncedValue, setDebouncedValue] = useState(value);

    useEffect(() => {
        const timer = setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clearTimeout(timer);
    }, [delayMs, value]);

    return debouncedValue;
}
