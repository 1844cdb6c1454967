import {Bug, CircleAlert, CornerDownRight} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Card, CodeBlock, Sheet} from 'app/components';
import {describeBasicError} from 'app/i18n/describeBasicError';
import {useTheme} from 'app/theme';
import {RestartExitRow} from './RestartExitRow';

/**
 * A compile or runtime error, with its line between the two neighbouring ones.
 * @param {object} props
 * @param {import('core/basic/BasicError').BasicError | null} props.error Null closes the sheet.
 * @param {string} props.sourceCode
 * @param {() => void} props.onClose
 * @param {() => void} props.onGoToLine
 * @param {() => void} [props.onDebug]
 * @param {() => void} [props.onRestart]
 * @param {() => void} props.onExit
 */
export function ErrorSheet({error, sourceCode, onClose, onGoToLine, onDebug, onRestart, onExit}) {
    const {t} = useTranslation('console');
    const {colors} = useTheme();
    // Outlives `error`, so that the sheet keeps its content while it slides out.
    const [shownError, setShownError] = useState(error);
    if (error && error !== shownError) {
        setShownError(error);
    }
    if (!shownError) {
        return null;
    }

    const {line} = shownError;
    const {title, hint} = describeBasicError(shownError, t);
    const firstLine = Math.max(1, line - 1);
    const contextLines = sourceCode.split('\n', line + 1).slice(firstLine - 1);

    return (
        <Sheet
            visible={Boolean(error)}
            icon={<CircleAlert color={colors.error} size={26} />}
            title={title}
            message={t('error.message', {line, hint})}
            onClose={onClose}>
            <Card>
                <CodeBlock code={contextLines.join('\n').trimEnd()} firstLine={firstLine} markedLine={line} />
            </Card>
            <ButtonRow>
                <Button icon={CornerDownRight} label={t('error.goToLine')} onPress={onGoToLine} />
                {onDebug && <Button variant="secondary" icon={Bug} label={t('debugger:open')} onPress={onDebug} />}
            </ButtonRow>
            <RestartExitRow onRestart={onRestart} onExit={onExit} />
        </Sheet>
    );
}
