import {createContext, useContext, useEffect, useId, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast} from 'app/components/Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const ToastActionsContext = createContext(null);
const ToastStateContext = createContext(null);

/**
 * Shows one toast at a time above its children.
 * @param {{children: import('react').ReactNode}} props
 */
export function ToastProvider({children}) {
    const [toast, setToast] = useState(null);
    const [outletIds, setOutletIds] = useState([]);
    const state = useMemo(() => ({toast, setToast, outletIds, setOutletIds}), [outletIds, toast]);
    const actions = useMemo(
        () => ({
            showToast: (message, {tone = 'success', action} = {}) => setToast({message, tone, action}),
            hideToast: () => setToast(null),
            hideActionToast: () => setToast((currentToast) => (currentToast?.action ? null : currentToast)),
        }),
        [],
    );

    useEffect(() => {
        if (toast) {
            AccessibilityInfo.announceForAccessibility(toast.message);
            const timer = setTimeout(() => setToast(null), toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS);
            return () => clearTimeout(timer);
        }
    }, [toast]);

    return (
        <ToastActionsContext value={actions}>
            <ToastStateContext value={state}>
                {children}
                <ToastOutlet />
            </ToastStateContext>
        </ToastActionsContext>
    );
}

/** Renders the current toast if this is the outlet that mounted last. A modal has its own, because it covers the root's. */
export function ToastOutlet() {
    const {toast, setToast, outletIds, setOutletIds} = useContext(ToastStateContext);
    const id = useId();

    useEffect(() => {
        setOutletIds((ids) => [...ids, id]);
        return () => setOutletIds((ids) => ids.filter((otherId) => otherId !== id));
    }, [id, setOutletIds]);

    function runAction() {
        setToast(null);
        toast.action.onPress();
    }

    if (!toast || outletIds.at(-1) !== id) {
        return null;
    }
    return <Toast message={toast.message} tone={toast.tone} action={toast.action && {label: toast.action.label, onPress: runAction}} />;
}

/** @typedef {{tone?: 'success' | 'error' | 'busy', action?: {label: string, onPress: () => void}}} ToastOptions */

/**
 * @returns {{showToast: (message: string, options?: ToastOptions) => void, hideToast: () => void, hideActionToast: () => void}}
 *     `hideActionToast` hides only a toast that has an action, because that kind takes the touches of the controls under it.
 */
export function useToast() {
    return useContext(ToastActionsContext);
}
