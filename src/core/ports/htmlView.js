/**
 * `services.HtmlView` is a component that shows a self-contained HTML page and exchanges strings with it. The page sends with
 * `window.ReactNativeWebView.postMessage` and receives `message` events in the capture phase of `window`.
 * If the system ends the page's process, the view loads the page again.
 *
 * @typedef {object} HtmlViewProps
 * @property {string} html
 * @property {string} title Names the view for assistive technology.
 * @property {(data: string) => void} onMessage
 * @property {{current: HtmlViewHandle | null}} ref
 */

/**
 * @typedef {object} HtmlViewHandle
 * @property {(data: string) => void} postMessage
 * @property {() => void} requestFocus Directs keyboard input to the page.
 */

export {};
