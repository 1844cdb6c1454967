import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {describeApiError} from 'app/i18n/describeApiError';

const FIELD_ERRORS_BY_API_CODE = {
    invalid_credentials: {name: 'password', errorCode: 'wrongCredentials'},
    wrong_password: {name: 'password', errorCode: 'wrongPassword'},
    handle_taken: {name: 'handle', errorCode: 'handleTaken'},
};

function findFieldError({code, fieldErrors = {}}, values) {
    const name = Object.keys(fieldErrors).find((fieldName) => fieldName in values);
    return name ? {name, errorCode: 'rejected'} : FIELD_ERRORS_BY_API_CODE[code];
}

/**
 * A form that sends one account request, and shows a refusal at the field that caused it.
 * @param {object} options
 * @param {import('zod').ZodType} options.schema
 * @param {Record<string, string>} options.defaultValues
 * @param {(values: Record<string, string>) => Promise<void>} options.onSubmit Receives valid values.
 * @returns {import('react-hook-form').UseFormReturn & {submitForm: () => void, isSubmitting: boolean, formError?: string}}
 *     `formError` describes a failure that belongs to no field.
 */
export function useAccountForm({schema, defaultValues, onSubmit}) {
    const {t} = useTranslation();
    const form = useForm({resolver: zodResolver(schema), defaultValues});
    const {isSubmitting, errors} = form.formState;

    async function sendValues(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            const fieldError = findFieldError(error, values);
            if (fieldError) {
                form.setError(fieldError.name, {message: fieldError.errorCode});
            } else {
                form.setError('root', {message: describeApiError(error, t)});
            }
        }
    }

    function submitForm() {
        if (!isSubmitting) {
            form.handleSubmit(sendValues)();
        }
    }

    return {...form, submitForm, isSubmitting, formError: errors.root?.message};
}
