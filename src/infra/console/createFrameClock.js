/** @returns {import('core/ports/frameClock').FrameClock} */
export function createFrameClock() {
    return {
        subscribe(listener) {
            let requestId = requestAnimationFrame(function handleTick(timeMs) {
                // Requested first, so that `listener` can cancel it by unsubscribing.
                requestId = requestAnimationFrame(handleTick);
                listener(timeMs);
            });
            return () => cancelAnimationFrame(requestId);
        },
    };
}
