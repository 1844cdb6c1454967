/** The `frameClock` port, driven by the test. */
export class FakeFrameClock {
    listeners = new Set();
    timeMs = 0;

    subscribe(listener) {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    /**
     * @param {number} tickCount
     * @param {number} [ticksPerSecond] The display's refresh rate.
     */
    runTicks(tickCount, ticksPerSecond = 60) {
        for (let index = 0; index < tickCount; index++) {
            this.timeMs += 1000 / ticksPerSecond;
            [...this.listeners].forEach((listener) => listener(this.timeMs));
        }
    }
}
