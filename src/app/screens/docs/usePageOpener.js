import {useNavigation} from '@react-navigation/native';

/** @returns {(link: import('core/docs/docsModel').PageLink) => void} Pushes a page, so the current one keeps its scroll position. */
export function usePageOpener() {
    const navigation = useNavigation();

    return ({pageId, anchor}) => navigation.push('DocsPage', {pageId, anchor});
}
