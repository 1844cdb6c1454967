import {CircleAlert} from 'lucide-react-native';
import {Card, CodeBlock, ListCard, ListRow} from 'app/components';
import {useTheme} from 'app/theme';

/**
 * Lines quoted from an example on the same page.
 * @param {import('./Block').BlockProps} props
 */
export function ExcerptCard({block}) {
    return (
        <Card>
            <CodeBlock code={block.sourceCode} hasLineNumbers={false} />
        </Card>
    );
}

/**
 * A faulty program with the error message that it raises.
 * @param {import('./Block').BlockProps} props
 */
export function MistakeCard({block}) {
    const {colors} = useTheme();

    return (
        <ListCard>
            <CodeBlock code={block.sourceCode} markedLine={block.line} />
            <ListRow leading={<CircleAlert color={colors.error} size={20} />} title={block.title} titleVariant="smallLabel" subtitle={block.hint} />
        </ListCard>
    );
}
