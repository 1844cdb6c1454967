import {findCommandPage, getPage} from './docsContent';
import {DocsHome} from './home/DocsHome';
import {PageView} from './page/PageView';

/**
 * The page of `command`, or the tabs and the search if there is none.
 * @param {{route: {params?: {command?: string, shouldFocusSearch?: boolean}}}} props
 */
export function DocsScreen({route}) {
    const commandPage = findCommandPage(route.params?.command);

    return commandPage ? <PageView page={commandPage} /> : <DocsHome shouldFocusSearch={route.params?.shouldFocusSearch} />;
}

/**
 * One page of the docs.
 * @param {{route: {params: import('core/docs/docsModel').PageLink}}} props
 */
export function DocsPageScreen({route}) {
    return <PageView page={getPage(route.params.pageId)} anchor={route.params.anchor} />;
}
