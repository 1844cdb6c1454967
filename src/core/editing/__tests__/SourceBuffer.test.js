import {AUTOSAVE_DELAY_MS, RETRY_DELAY_MS, SourceBuffer} from '../SourceBuffer';

function createBuffer() {
    const storage = {readText: jest.fn(), writeText: jest.fn().mockResolvedValue()};
    return {storage, buffer: new SourceBuffer('CLS', storage)};
}

function appendText(buffer, insert) {
    const {length} = buffer.getText();
    buffer.applyChanges([{from: length, to: length, insert}], buffer.getVersionedText().textVersion);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
    it('saves one second after an edit', async () => {
        const {buffer, storage} = createBuffer();

        appendText(buffer, ' 0');
        await jest.advanceTimersByTimeAsync(1000);

        expect(storage.writeText.mock.calls).toEqual([['CLS 0']]);
    });

    it('waits while typing continues', async () => {
        const {buffer, storage} = createBuffer();

        appendText(buffer, ' ');
        await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
        appendText(buffer, '0');
        await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);

        expect(storage.writeText).not.toHaveBeenCalled();
    });

    it('does not write an unchanged text', async () => {
        const {buffer, storage} = createBuffer();

        await buffer.saveNow();

        expect(storage.writeText).not.toHaveBeenCalled();
    });

    it('stays pending if the text changes during a save', async () => {
        const {buffer, storage} = createBuffer();
        storage.writeText.mockImplementationOnce(async () => appendText(buffer, '0'));

        appendText(buffer, ' ');
        await buffer.saveNow();

        expect(buffer.getSaveStatus()).toBe('pending');
    });
});

describe('a failed save', () => {
    async function createFailedBuffer() {
        const {buffer, storage} = createBuffer();
        storage.writeText.mockRejectedValueOnce(new Error('ENOSPC'));
        appendText(buffer, ' 0');
        await buffer.saveNow();
        return {buffer, storage};
    }

    it('keeps the text', async () => {
        const {buffer} = await createFailedBuffer();

        expect(buffer.getText()).toBe('CLS 0');
    });

    it('stays reported while typing continues', async () => {
        const {buffer} = await createFailedBuffer();

        appendText(buffer, '\n');

        expect(buffer.getSaveStatus()).toBe('failed');
    });

    it('is retried', async () => {
        const {buffer} = await createFailedBuffer();

        await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

        expect(buffer.getSaveStatus()).toBe('saved');
    });

    it('is not retried after the edits are discarded', async () => {
        const {buffer, storage} = await createFailedBuffer();

        buffer.discardEdits();
        await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

        expect(storage.writeText).toHaveBeenCalledTimes(1);
    });
});

describe('reloadText', () => {
    it('adopts a source that was stored from elsewhere', async () => {
        const {buffer, storage} = createBuffer();
        storage.readText.mockResolvedValue('END');

        await buffer.reloadText();

        expect(buffer.getText()).toBe('END');
    });

    it('keeps unsaved edits', async () => {
        const {buffer, storage} = createBuffer();
        storage.readText.mockResolvedValue('END');

        appendText(buffer, ' 0');
        await buffer.reloadText();

        expect(buffer.getText()).toBe('CLS 0');
    });

    it('drops a late change to the replaced text', async () => {
        const {buffer, storage} = createBuffer();
        const {textVersion} = buffer.getVersionedText();
        storage.readText.mockResolvedValue('END');

        await buffer.reloadText();
        buffer.applyChanges([{from: 0, to: 1, insert: ''}], textVersion);

        expect(buffer.getText()).toBe('END');
    });
});
