/**
 * @typedef {object} ExternalFile
 * @property {string} fileName
 * @property {Uint8Array} bytes
 */

/**
 * `services.filePicker`
 * @typedef {object} FilePicker
 * @property {(options: {maxBytes: number}) => Promise<ExternalFile | null>} pickFile Resolves to null if the user cancels.
 *     A file over `maxBytes` is not read: it rejects with a `ProgramFileError` of code FILE_TOO_LARGE.
 */

/**
 * `services.fileSharer` opens the system's share sheet. Cancelling it is not an error.
 * @typedef {object} FileSharer
 * @property {(file: ExternalFile & {mimeType: string}) => Promise<void>} shareFile `fileName` may hold any text.
 * @property {(url: string) => Promise<void>} shareLink
 */

/**
 * `services.incomingLinks` reports the links and files that other apps open with this one.
 * @typedef {object} IncomingLinks
 * @property {(listener: (url: string) => void) => () => void} subscribe Each URL is delivered once, to the current subscriber or else the next.
 * @property {(url: string, options: {maxBytes: number}) => Promise<ExternalFile>} readFile Reads a received file, with the limit of `pickFile`.
 */

/**
 * `services.clipboard`
 * @typedef {object} Clipboard
 * @property {() => Promise<string>} readText
 */

export {};
