import {Search} from 'lucide-react-native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Header, IconButton, ListCard, Screen, ScrollContent, SectionLabel} from 'app/components';
import {useScreenPusher} from 'app/hooks/useScreenPusher';
import {Block} from '../blocks/Block';
import {listPages} from '../docsContent';
import {PageRow} from '../PageRow';
import {ChapterFooter} from './ChapterFooter';
import {PageTitle} from './PageTitle';
import {RelatedLinks} from './RelatedLinks';

function TopicCommands({topicId}) {
    const {t} = useTranslation('docs');
    const pages = listPages('command').filter((page) => page.topicId === topicId);

    return (
        <>
            <SectionLabel>{t('commands')}</SectionLabel>
            <ListCard>
                {pages.map((page) => (
                    <PageRow key={page.id} page={page} />
                ))}
            </ListCard>
        </>
    );
}

/**
 * A whole screen that shows `page`.
 * @param {{page: import('core/docs/docsModel').Page, anchor?: string}} props `anchor` selects the heading at which the page opens.
 */
export function PageView({page, anchor}) {
    const {t} = useTranslation('docs');
    const pushScreen = useScreenPusher();
    const scrollerRef = useRef(null);
    const hasScrolledRef = useRef(false);
    const firstExample = page.kind === 'command' && page.blocks.find(({type}) => type === 'example');

    // Only the first layout scrolls. A later one, as after a rotation, must not move the reader.
    function scrollToAnchor({nativeEvent}) {
        if (!hasScrolledRef.current) {
            hasScrolledRef.current = true;
            scrollerRef.current.scrollTo({y: nativeEvent.layout.y, animated: false});
        }
    }

    function renderBlock(block, index) {
        const element = <Block key={index} block={block} page={page} />;
        if (anchor && block.anchor === anchor) {
            return (
                <View key={index} onLayout={scrollToAnchor}>
                    {element}
                </View>
            );
        }
        return block === firstExample ? [<SectionLabel key="exampleLabel">{t('example.title')}</SectionLabel>, element] : element;
    }

    return (
        <Screen>
            <Header title={t(page.kind === 'chapter' ? 'tabs.tutorial' : 'tabs.reference')}>
                <IconButton icon={Search} label={t('search.open')} onPress={() => pushScreen('Docs', {shouldFocusSearch: true})} />
            </Header>
            <ScrollContent ref={scrollerRef}>
                <PageTitle page={page} />
                {page.blocks.flatMap(renderBlock)}
                {page.kind === 'topic' && <TopicCommands topicId={page.id} />}
                {page.relatedLinks.length > 0 && <RelatedLinks links={page.relatedLinks} />}
                {page.kind === 'chapter' && <ChapterFooter chapter={page} />}
            </ScrollContent>
        </Screen>
    );
}
