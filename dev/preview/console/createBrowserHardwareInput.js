/** @returns {import('core/ports/hardwareInput').HardwareInput} Reads the keyboard only, not game controllers. */
export function createBrowserHardwareInput() {
    return {
        subscribe(listener) {
            function handleKey(event) {
                const isDown = event.type === 'keydown';
                const isShortcut = event.metaKey || (event.ctrlKey && !event.getModifierState('AltGraph')) || /^F\d+$/.test(event.code);
                if (isDown && isShortcut) {
                    return;
                }
                event.preventDefault();
                event.stopPropagation();
                listener({type: isDown ? 'down' : 'up', code: event.code, text: isDown && event.key.length === 1 ? event.key : ''});
            }

            const abortController = new AbortController();
            const options = {capture: true, signal: abortController.signal};
            window.addEventListener('keydown', handleKey, options);
            window.addEventListener('keyup', handleKey, options);
            return () => abortController.abort();
        },
    };
}
