import {useController} from 'react-hook-form';
import {TextField} from './TextField';

/**
 * A `TextField`, which receives the other props, bound to a value of a react-hook-form form.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} props.name
 * @param {(errorCode: string) => string} props.describeError Translates the `message` of the field's error.
 */
export function FormField({control, name, describeError, ...fieldProps}) {
    const {field, fieldState} = useController({control, name});

    return (
        <TextField
            ref={field.ref}
            value={field.value}
            error={fieldState.error && describeError(fieldState.error.message)}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            {...fieldProps}
        />
    );
}
