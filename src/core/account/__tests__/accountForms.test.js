import {components} from '../../../../server/openapi.json';
import {ACCOUNT_LIMITS, registrationSchema, signInSchema} from '../accountForms';

const VALID_VALUES = {handle: 'pixel_7', password: 'x'.repeat(8)};

describe('registrationSchema', () => {
    it.each([' Pixel_7 ', '@pixel_7'])('normalizes the handle %j', (handle) => {
        expect(registrationSchema.parse({...VALID_VALUES, handle}).handle).toBe('pixel_7');
    });

    it('keeps the spaces and the case of a password', () => {
        const password = ' A'.repeat(4) + ' ';

        expect(registrationSchema.parse({...VALID_VALUES, password}).password).toBe(password);
    });

    it.each([
        ['handleRequired', {handle: ' '}],
        ['handleLength', {handle: 'ab'}],
        ['handleLength', {handle: 'a'.repeat(21)}],
        ['handleCharacters', {handle: 'two words'}],
        ['handleCharacters', {handle: 'zoë'}],
        ['passwordTooShort', {password: 'x'.repeat(7)}],
        ['passwordTooLong', {password: 'x'.repeat(129)}],
    ])('reports %s first for %j', (expectedCode, values) => {
        const {error} = registrationSchema.safeParse({...VALID_VALUES, ...values});

        expect(error.issues[0].message).toBe(expectedCode);
    });
});

describe('signInSchema', () => {
    it('does not apply the rules for a new password', () => {
        expect(signInSchema.safeParse({...VALID_VALUES, password: 'x'}).success).toBe(true);
    });
});

describe('ACCOUNT_LIMITS', () => {
    it("equals the limits in the server's OpenAPI file", () => {
        const {handle, password} = components.schemas.Registration.properties;

        expect(ACCOUNT_LIMITS).toEqual({
            minHandleLength: handle.minLength,
            maxHandleLength: handle.maxLength,
            minPasswordLength: password.minLength,
            maxPasswordLength: password.maxLength,
        });
    });
});
