/**
 * `services.imageScaler`
 * @typedef {object} ImageScaler
 * @property {(uri: string, pixelWidth: number) => Promise<string>} enlargeImage Repeats each pixel of the image by the smallest whole factor
 *     that makes it at least `pixelWidth` wide, and resolves to the URI of the result.
 */

export {};
