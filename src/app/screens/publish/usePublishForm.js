import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {publicationSchema} from 'core/gallery/galleryForms';
import {ApiErrorKind} from 'infra/api/ApiError';
import {useUser} from 'app/hooks/useUser';
import {useSignInPrompt} from 'app/screens/account/useSignInPrompt';
import {describeUploadError, listRejectedFields} from './describeUploadError';
import {usePublication} from './usePublication';
import {usePublishedItem} from './usePublishedItem';
import {useUpload} from './useUpload';

function buildInitialValues(summary, item) {
    if (item) {
        return {title: item.title, description: item.description, kind: item.kind, isOpenSource: true};
    }
    return {title: summary.name, description: '', kind: summary.kind, isOpenSource: false};
}

/**
 * The state of the Publish form. Its fields start from the published item or from the program; what the user typed survives a change of
 * program and any failure.
 * @param {import('infra/storage/ProgramSummaries').ProgramSummary} summary
 * @param {(result: {item: import('infra/gallery/createGalleryApi').ItemSummary, isUpdate: boolean}) => void} onPublished
 */
export function usePublishForm(summary, onPublished) {
    const {t} = useTranslation();
    const user = useUser();
    const promptSignIn = useSignInPrompt('publish');
    const published = usePublishedItem(summary);
    const {control, formState, handleSubmit, setError} = useForm({
        resolver: zodResolver(publicationSchema),
        values: buildInitialValues(summary, published.item),
        resetOptions: {keepDirtyValues: true},
    });
    const publication = usePublication(summary, useWatch({control, name: 'kind'}));
    const upload = useUpload();
    const isUpdate = published.item !== null;

    function handleUploadError(error) {
        if (error.kind === ApiErrorKind.UNAUTHORIZED) {
            promptSignIn();
        }
        listRejectedFields(error).forEach((name) => setError(name, {message: 'rejected'}, {shouldFocus: true}));
    }

    function startUpload({title, description}) {
        Keyboard.dismiss();
        upload.mutation.mutate(
            {program: publication.program, title, description, itemId: published.item?.id},
            {onSuccess: (item) => onPublished({item, isUpdate}), onError: handleUploadError},
        );
    }

    // The notice may be scrolled out of view, so its error appears beside the button.
    function describeFormError() {
        if (formState.errors.isOpenSource) {
            return t(`gallery:fieldError.${formState.errors.isOpenSource.message}`);
        }
        return upload.mutation.error && describeUploadError(upload.mutation.error, upload.progress, t);
    }

    return {
        control,
        publication,
        published,
        upload,
        isUpdate,
        canSubmit: published.isKnown && publication.problem === null,
        hasDraft: Boolean(formState.dirtyFields.title || formState.dirtyFields.description),
        formError: describeFormError(),
        submitForm: handleSubmit((values) => (user ? startUpload(values) : promptSignIn())),
    };
}
