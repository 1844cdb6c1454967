import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tag, Text} from 'app/components';
import {TYPOGRAPHY} from 'app/theme';
import {getPage, listPages} from '../docsContent';

function getTagText(page, t) {
    if (page.kind === 'chapter') {
        const chapters = listPages('chapter');
        return t('tutorial.position', {number: chapters.indexOf(page) + 1, total: chapters.length});
    }
    return page.kind === 'command' ? getPage(page.topicId).title : null;
}

/**
 * The title of a page, with a command's topic or a chapter's number.
 * @param {{page: import('core/docs/docsModel').Page}} props
 */
export function PageTitle({page}) {
    const {t} = useTranslation('docs');
    const isCommand = page.kind === 'command';
    const tagText = getTagText(page, t);

    return (
        <View style={styles.row}>
            <Text role="heading" variant={isCommand ? 'codeBold' : 'title'} style={styles.title}>
                {page.title}
            </Text>
            {tagText && <Tag>{tagText}</Tag>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4},
    title: {flexShrink: 1, fontSize: TYPOGRAPHY.title.fontSize, lineHeight: TYPOGRAPHY.title.lineHeight},
});
