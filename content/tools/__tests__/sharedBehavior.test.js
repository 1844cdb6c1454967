import {MAX_DISK_BYTES} from 'core/program/limits';
import {DialogButton} from './support/dialogs';
import * as graphics from './support/graphicsDesigner';
import * as sound from './support/soundComposer';
import {createEntry} from './support/ToolConsole';

describe.each([
    {
        name: 'Graphics Designer',
        startTool: graphics.startDesigner,
        editPoint: graphics.getCanvasPoint(0, 0),
        helpPath: [graphics.Tab.MENU, graphics.MenuButton.HELP],
    },
    {name: 'Sound Composer', startTool: sound.startComposer, editPoint: sound.SoundButton.NOISE, helpPath: [sound.ToolbarButton.MENU, sound.MenuButton.HELP]},
])('$name', ({startTool, editPoint, helpPath}) => {
    function startAndEdit(attachedDisk) {
        const tool = startTool(attachedDisk);
        tool.tapScreen(editPoint);
        return tool;
    }

    it('takes touch, gamepad and keys without requesting the on-screen keyboard', () => {
        expect(startTool().getStatus()).toMatchObject({isTouchEnabled: true, gamepadCount: 1, keyboardMode: 'optional', isGamepadBlockedByKeyboard: false});
    });

    it('stores nothing if nothing was edited', () => {
        expect(startTool().saveDisk()).toBeNull();
    });

    it('stores nothing before Save', () => {
        expect(startAndEdit().savedDisks).toEqual([]);
    });

    it('reports unsaved changes after an edit', () => {
        expect(startAndEdit().getStatus().hasUnsavedChanges).toBe(true);
    });

    it('reports no unsaved changes after Save', () => {
        const tool = startAndEdit();

        tool.saveDisk();

        expect(tool.getStatus().hasUnsavedChanges).toBe(false);
    });

    it('saves with the S key', () => {
        const tool = startAndEdit();

        tool.typeText('s');

        expect(tool.savedDisks).toHaveLength(1);
    });

    describe('on a full disk', () => {
        const fullDisk = [createEntry(9, new Uint8Array(MAX_DISK_BYTES))];

        it('says that the disk is full', () => {
            const tool = startAndEdit(fullDisk);

            tool.saveDisk();

            expect(tool.readText()).toContain('DISK FULL');
        });

        it('keeps the changes unsaved', () => {
            const tool = startAndEdit(fullDisk);

            const savedDisk = tool.saveDisk();

            expect(savedDisk).toBeNull();
            expect(tool.getStatus().hasUnsavedChanges).toBe(true);
        });
    });

    it('pages through the help', () => {
        const tool = startTool();

        tool.tapEach(...helpPath);
        tool.tapRepeatedly(DialogButton.NEXT_TOPIC, 7);

        expect(tool.readText()).toContain('PAD AND KEYS');
    });
});
