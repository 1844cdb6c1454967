import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {commentSchema} from 'core/gallery/galleryForms';
import {ApiErrorKind} from 'infra/api/ApiError';
import {useUser} from 'app/hooks/useUser';
import {describeApiError} from 'app/i18n/describeApiError';
import {useServices} from 'app/providers/ServicesProvider';
import {useSignInPrompt} from 'app/screens/account/useSignInPrompt';

/**
 * The form of a new comment. It asks for sign-in when that is needed, and keeps the text until the server has it.
 * @param {{itemId: string, onPosted: () => void}} options
 * @returns {{control: import('react-hook-form').Control, submitForm: () => void, isSubmitting: boolean, formError?: string}}
 */
export function useCommentForm({itemId, onPosted}) {
    const {t} = useTranslation();
    const {galleryApi, galleryCache} = useServices();
    const user = useUser();
    const promptSignIn = useSignInPrompt('comment');
    const form = useForm({resolver: zodResolver(commentSchema), defaultValues: {body: ''}});
    const posting = useMutation({
        mutationFn: (comment) => galleryApi.addComment(itemId, comment),
        async onSuccess() {
            form.reset();
            Keyboard.dismiss();
            await galleryCache.refreshItem(itemId);
            onPosted();
        },
        onError(error) {
            if (error.kind === ApiErrorKind.UNAUTHORIZED) {
                promptSignIn();
            } else if (error.kind === ApiErrorKind.INVALID) {
                form.setError('body', {message: 'rejected'});
            } else {
                form.setError('root', {message: describeApiError(error, t)});
            }
        },
    });

    function postComment({body}) {
        // A retry repeats the mutation id, so a comment whose response was lost is not added twice.
        const isRetry = posting.isError && posting.variables.body === body;
        posting.mutate(isRetry ? posting.variables : {body, mutationId: createUuid()});
    }

    return {
        control: form.control,
        submitForm: form.handleSubmit((values) => (user ? postComment(values) : promptSignIn())),
        isSubmitting: posting.isPending,
        formError: form.formState.errors.root?.message,
    };
}
