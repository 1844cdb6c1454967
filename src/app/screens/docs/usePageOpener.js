import {useScreenPusher} from 'app/hooks/useScreenPusher';

/** @returns {(link: import('core/docs/docsModel').PageLink) => void} Pushes a page, so the current one keeps its scroll position. */
export function usePageOpener() {
    const pushScreen = useScreenPusher();

    return ({pageId, anchor}) => pushScreen('DocsPage', {pageId, anchor});
}
