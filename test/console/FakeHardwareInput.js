/** The `hardwareInput` port, driven by the test. */
export class FakeHardwareInput {
    listeners = new Set();

    subscribe(listener) {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    /** @param {{type: 'down' | 'up', code: string, text?: string}} event */
    emit(event) {
        [...this.listeners].forEach((listener) => listener({text: '', ...event}));
    }

    /** Presses and releases a key. */
    pressKey(code, text = '') {
        this.emit({type: 'down', code, text});
        this.emit({type: 'up', code});
    }
}
