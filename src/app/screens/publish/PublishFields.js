import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_FIELD_LENGTHS} from 'core/gallery/galleryForms';
import {PROGRAM_KINDS} from 'core/program/program';
import {Card, Checkbox, FormField, SectionLabel, SegmentedControl, Text} from 'app/components';
import {createStyleHook} from 'app/theme';

// The input has no maxLength, which would silently cut pasted text.
function CountedField({control, name, ...fieldProps}) {
    const {t} = useTranslation('gallery');
    const text = useWatch({control, name});
    const maxLength = MAX_FIELD_LENGTHS[name];

    return (
        <FormField
            control={control}
            name={name}
            label={t(`publish.${name}`)}
            detail={`${text.length}/${maxLength}`}
            describeError={(errorCode) => t(`fieldError.${errorCode}`, {maxLength})}
            {...fieldProps}
        />
    );
}

function KindField({control, disabled}) {
    const {t} = useTranslation('gallery');
    const {field} = useController({control, name: 'kind'});
    const options = PROGRAM_KINDS.map((value) => ({value, label: t(`common:kind.${value}`)}));

    return (
        <>
            <SectionLabel>{t('publish.kind')}</SectionLabel>
            <SegmentedControl label={t('publish.kind')} options={options} value={field.value} disabled={disabled} onChange={field.onChange} />
        </>
    );
}

function OpenSourceField({control, disabled}) {
    const {t} = useTranslation('gallery');
    const styles = useStyles();
    const {field, fieldState} = useController({control, name: 'isOpenSource'});
    const [title, notice] = [t('publish.openSource'), t('publish.openSourceNotice')];

    return (
        <Card style={[styles.notice, fieldState.invalid && styles.invalidNotice]}>
            <Checkbox label={`${title}. ${notice}`} value={field.value} disabled={disabled} style={styles.checkbox} onChange={field.onChange}>
                <View style={styles.noticeTexts}>
                    <Text variant="label">{title}</Text>
                    <Text variant="caption" color="textSecondary">
                        {notice}
                    </Text>
                </View>
            </Checkbox>
        </Card>
    );
}

/**
 * The title, description, kind and open-source notice of the Publish form.
 * @param {{control: import('react-hook-form').Control, disabled: boolean}} props
 */
export function PublishFields({control, disabled}) {
    const {t} = useTranslation('gallery');
    const styles = useStyles();

    return (
        <>
            <CountedField control={control} name="title" readOnly={disabled} autoCapitalize="words" enterKeyHint="done" />
            <CountedField
                multiline
                control={control}
                name="description"
                readOnly={disabled}
                placeholder={t('publish.descriptionHint')}
                inputStyle={styles.description}
            />
            <KindField control={control} disabled={disabled} />
            <OpenSourceField control={control} disabled={disabled} />
        </>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    description: {height: 104},
    notice: {marginTop: 8},
    invalidNotice: {borderColor: colors.error},
    checkbox: {alignItems: 'flex-start', padding: 14},
    noticeTexts: {flex: 1, gap: 2, paddingTop: 2},
}));
