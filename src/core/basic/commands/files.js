const UNSAVED_CHANGES_SETTING = 1;

function loadFile(runtime, index, address, limit, offset) {
    runtime.machine.diskDrive.load(index, address, limit, offset);
    runtime.waitFrames(1);
}

function saveFile(runtime, index, comment, address, length) {
    runtime.machine.diskDrive.save(index, comment, address, length);
    runtime.waitFrames(1);
}

function loadDirectory(runtime) {
    runtime.machine.diskDrive.loadDirectory();
    runtime.waitFrames(1);
}

function readComment({machine, meter}, index) {
    const comment = machine.diskDrive.getComment(index);
    meter.charge(comment.length);
    return comment;
}

// Setting 0 lets a host redraw less often. It is ignored, because an unchanged frame is never redrawn anyway.
function changeSetting({machine}, setting, value) {
    if (setting === UNSAVED_CHANGES_SETTING) {
        machine.diskDrive.setUnsavedChanges(value !== 0);
    }
}

/** @type {import('.').CommandGroup} */
export const FILE_COMMANDS = {
    topic: 'files',
    statements: [
        {syntax: 'LOAD file:0..15, address:trunc[, limit:0..32768[, offset:0..32768]]', isForbiddenInHandler: true, run: loadFile},
        {syntax: 'SAVE file:0..15, comment$, address:trunc, length:1..32768', isForbiddenInHandler: true, run: saveFile},
        {syntax: 'FILES', isForbiddenInHandler: true, run: loadDirectory},
        {syntax: 'SYSTEM setting:0..1, value', run: changeSetting},
    ],
    functions: [
        {syntax: 'FILE$(file:0..15)', run: readComment},
        {syntax: 'FSIZE(file:0..15)', isInteger: true, run: ({machine}, index) => machine.diskDrive.getSize(index)},
    ],
};
