import {Fragment} from 'react';
import {groupPages} from 'core/docs/docsModel';
import {ListCard, SectionLabel} from 'app/components';

/**
 * One labelled card for each `group` of `pages`.
 * @param {object} props
 * @param {import('core/docs/docsModel').Page[]} props.pages
 * @param {(page: import('core/docs/docsModel').Page) => import('react').ReactElement} props.renderRow Returns an element with a key.
 */
export function PageGroups({pages, renderRow}) {
    return groupPages(pages).map((group) => (
        <Fragment key={group.label}>
            <SectionLabel>{group.label}</SectionLabel>
            <ListCard>{group.pages.map(renderRow)}</ListCard>
        </Fragment>
    ));
}
