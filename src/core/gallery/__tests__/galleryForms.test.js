import {components, paths} from '../../../../server/openapi.json';
import {commentSchema, MAX_FIELD_LENGTHS, publicationSchema, REPORT_REASONS} from '../galleryForms';

const VALID_VALUES = {title: 'Hop Hill', description: '', kind: 'game', isOpenSource: true};

describe('publicationSchema', () => {
    it('trims the title before it applies the limit', () => {
        const title = 'x'.repeat(60);

        expect(publicationSchema.parse({...VALID_VALUES, title: ` ${title}\n`}).title).toBe(title);
    });

    it.each([
        ['a blank title', {title: ' \t'}, 'titleRequired'],
        ['an invisible title', {title: '\u200b'}, 'titleRequired'],
        ['a long title', {title: 'x'.repeat(61)}, 'tooLong'],
        ['a long description', {description: 'x'.repeat(2001)}, 'tooLong'],
        ['an unconfirmed notice', {isOpenSource: false}, 'openSourceRequired'],
    ])('refuses %s', (_name, values, expectedCode) => {
        const {error} = publicationSchema.safeParse({...VALID_VALUES, ...values});

        expect(error.issues).toMatchObject([{message: expectedCode}]);
    });
});

describe('commentSchema', () => {
    it('keeps inner line breaks', () => {
        expect(commentSchema.parse({body: 'One\nTwo\n'})).toEqual({body: 'One\nTwo'});
    });
});

describe("the server's OpenAPI file", () => {
    const {ItemCreateForm, NewComment, NewReport, ReportReason} = components.schemas;

    it('has the same length limits', () => {
        expect(MAX_FIELD_LENGTHS).toEqual({
            title: ItemCreateForm.properties.title.maxLength,
            description: ItemCreateForm.properties.description.maxLength,
            comment: NewComment.properties.body.maxLength,
            reportDetails: NewReport.properties.details.maxLength,
            searchText: paths['/items'].get.parameters.find(({name}) => name === 'q').schema.maxLength,
        });
    });

    it('has the same report reasons', () => {
        expect(REPORT_REASONS).toEqual(ReportReason.enum);
    });
});
