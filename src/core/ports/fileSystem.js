/**
 * The app's private files. A write is not atomic: an interruption can leave a partial file.
 * @typedef {object} FileSystem
 * @property {string} documentsDirectory Backed up and never cleared by the system. Its path can change between launches.
 * @property {string} cachesDirectory The system may clear it.
 * @property {(path: string) => Promise<Uint8Array | null>} readFile Resolves to null if the file does not exist.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeFile Replaces an existing file and creates missing parent directories.
 * @property {(path: string) => Promise<string[]>} listDirectory The names of the children, in any order; none if the directory does not exist.
 * @property {(path: string) => Promise<void>} removePath Removes a file, or a directory with its contents. A missing path is not an error.
 * @property {(path: string) => string} getFileUri A URI from which an image component can load the file.
 */

export {};
