/**
 * @typedef {object} UploadPart
 * @property {*} value What `FormData.append` accepts as a file on this platform.
 * @property {() => Promise<void>} dispose Call it when the request has ended. It never rejects.
 */

/**
 * `services.createUploadPart` makes bytes available as the file part of a multipart request.
 * @typedef {(file: {fileName: string, mimeType: string, bytes: Uint8Array}) => Promise<UploadPart>} CreateUploadPart
 */

export {};
