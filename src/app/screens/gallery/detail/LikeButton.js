import {useMutation} from '@tanstack/react-query';
import {Heart} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ApiErrorKind} from 'infra/api/ApiError';
import {Text, Touchable} from 'app/components';
import {useUser} from 'app/hooks/useUser';
import {describeApiError} from 'app/i18n/describeApiError';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';
import {useSignInPrompt} from 'app/screens/account/useSignInPrompt';
import {createStyleHook, RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';

function useLike({id, likes, isLiked: isStoredAsLiked = false}) {
    const {t} = useTranslation();
    const {galleryApi, galleryCache} = useServices();
    const {showToast} = useToast();
    const isSignedIn = useUser() !== null;
    const promptSignIn = useSignInPrompt('like');
    const mutation = useMutation({
        scope: {id: `like ${id}`}, // Quick taps reach the server in order.
        mutationFn: (shouldLike) => galleryApi.setLike(id, shouldLike),
        onSuccess: (likeState) => galleryCache.applyLikeState(id, likeState),
        onError(error, shouldLike) {
            if (error.kind === ApiErrorKind.UNAUTHORIZED) {
                promptSignIn(() => mutation.mutate(shouldLike));
            } else {
                showToast(describeApiError(error, t), {tone: 'error'});
            }
        },
    });

    function setLiked(shouldLike) {
        if (isSignedIn) {
            mutation.mutate(shouldLike);
        } else {
            promptSignIn(() => mutation.mutate(shouldLike));
        }
    }

    const isLiked = mutation.isPending ? mutation.variables : isStoredAsLiked;
    return {isLiked: isSignedIn && isLiked, likeCount: likes + Number(isLiked) - Number(isStoredAsLiked), setLiked};
}

/**
 * Shows an item's likes and toggles the user's own. It changes at once, and reverts if the request fails.
 * @param {{item: {id: string, likes: number, isLiked?: boolean}, disabled: boolean}} props
 */
export function LikeButton({item, disabled}) {
    const {t} = useTranslation('gallery');
    const styles = useStyles();
    const {colors} = useTheme();
    const {isLiked, likeCount, setLiked} = useLike(item);
    const color = isLiked ? 'accent' : 'textPrimary';

    return (
        <Touchable
            aria-label={t(isLiked ? 'unlike' : 'like', {count: likeCount})}
            disabled={disabled}
            style={[styles.button, isLiked && styles.likedButton]}
            onPress={() => setLiked(!isLiked)}>
            <Heart color={colors[color]} fill={isLiked ? colors.accent : 'none'} size={18} />
            <Text variant="label" color={color}>
                {likeCount}
            </Text>
        </Touchable>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: TOUCH_TARGET,
        marginTop: 2,
        paddingHorizontal: 16,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.control,
    },
    likedButton: {backgroundColor: colors.accentSurface, boxShadow: `inset 0 0 0 1px ${colors.accent}55`},
}));
