import {RotateCcw, TriangleAlert} from 'lucide-react-native';
import {Button, Screen, ScrollContent, StateView, Text} from 'app/components';

/**
 * Shown in place of the app after a failed start-up or a crash while rendering.
 * @param {{title: string, message: string, actionLabel: string, onRetry: () => void, error: Error}} props
 */
export function FailureScreen({title, message, actionLabel, onRetry, error}) {
    return (
        <Screen>
            <ScrollContent>
                <StateView icon={TriangleAlert} tone="error" title={title} message={message}>
                    <Button icon={RotateCcw} label={actionLabel} onPress={onRetry} />
                </StateView>
                <Text selectable variant="code" color="textSecondary" align="center" numberOfLines={3}>
                    {error.message}
                </Text>
            </ScrollContent>
        </Screen>
    );
}
