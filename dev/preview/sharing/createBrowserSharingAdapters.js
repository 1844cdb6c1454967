import {checkFileSize} from 'infra/sharing/checkFileSize';

async function readBlob(blob, fileName, maxBytes) {
    checkFileSize(blob.size, maxBytes);
    return {fileName, bytes: new Uint8Array(await blob.arrayBuffer())};
}

async function pickFile({maxBytes}) {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    await new Promise((resolve) => Object.assign(input, {onchange: resolve, oncancel: resolve}).click());
    const [file] = input.files;
    return file ? readBlob(file, file.name, maxBytes) : null;
}

async function downloadFile({fileName, mimeType, bytes}) {
    Object.assign(document.createElement('a'), {download: fileName, href: URL.createObjectURL(new Blob([bytes], {type: mimeType}))}).click();
}

// To simulate "Open with": dispatchEvent(new CustomEvent('openurl', {detail: url})). A file is a data URL with its name as the fragment.
const incomingLinks = {
    subscribe(listener) {
        const handleEvent = (event) => listener(event.detail);
        window.addEventListener('openurl', handleEvent);
        return () => window.removeEventListener('openurl', handleEvent);
    },
    async readFile(url, {maxBytes}) {
        const response = await fetch(url);
        return readBlob(await response.blob(), decodeURIComponent(url.split('#')[1]), maxBytes);
    },
};

/** @returns {object} The adapters of core/ports/sharing by port name. A shared file is downloaded and a shared link is copied. */
export function createBrowserSharingAdapters() {
    return {
        filePicker: {pickFile},
        fileSharer: {shareFile: downloadFile, shareLink: (url) => navigator.clipboard.writeText(url)},
        incomingLinks,
        clipboard: {readText: () => navigator.clipboard.readText()},
    };
}
