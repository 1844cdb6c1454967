import {listPages} from '../docsContent';
import {PageRow} from '../PageRow';
import {PageGroups} from './PageGroups';
import {getPageIcon} from './pageIcons';

/** The command topics, then the guides. */
export function ReferenceTab() {
    const pages = [...listPages('topic'), ...listPages('guide')];

    return <PageGroups pages={pages} renderRow={(page) => <PageRow key={page.id} page={page} icon={getPageIcon(page.id)} />} />;
}
