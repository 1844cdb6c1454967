import {fromByteArray} from 'base64-js';

function splitPath(path) {
    return path.split('/').filter(Boolean);
}

/** The `FileSystem` port on a tree in which a directory is a Map and a file is a Uint8Array. */
export class InMemoryFileSystem {
    documentsDirectory = '/documents';
    cachesDirectory = '/caches';

    #root = new Map();

    async readFile(path) {
        const node = this.#findNode(splitPath(path));
        return node ? new Uint8Array(node) : null;
    }

    async writeFile(path, bytes) {
        const names = splitPath(path);
        const fileName = names.pop();
        let directory = this.#root;
        for (const name of names) {
            if (!directory.has(name)) {
                directory.set(name, new Map());
            }
            directory = directory.get(name);
        }
        directory.set(fileName, new Uint8Array(bytes));
    }

    async listDirectory(path) {
        return [...(this.#findNode(splitPath(path))?.keys() ?? [])];
    }

    async removePath(path) {
        const names = splitPath(path);
        const lastName = names.pop();
        this.#findNode(names)?.delete(lastName);
    }

    getFileUri(path) {
        const mimeType = path.endsWith('.png') ? 'image/png' : 'application/octet-stream';
        return `data:${mimeType};base64,${fromByteArray(this.#findNode(splitPath(path)) ?? [])}`;
    }

    #findNode(names) {
        return names.reduce((directory, name) => directory?.get(name), this.#root);
    }
}
