import {ListRow} from 'app/components';
import {usePageOpener} from './usePageOpener';

/**
 * A row that opens `page`. Other props go to `ListRow`.
 * @param {{page: import('core/docs/docsModel').Page}} props
 */
export function PageRow({page, ...rowProps}) {
    const openPage = usePageOpener();

    return (
        <ListRow
            title={page.title}
            titleVariant={page.kind === 'command' ? 'codeBold' : 'label'}
            subtitle={page.summary}
            onPress={() => openPage({pageId: page.id})}
            {...rowProps}
        />
    );
}
