import {z} from 'zod';
import {PROGRAM_KINDS} from 'core/program/program';

/** The server's limit on each text field, in characters. */
export const MAX_FIELD_LENGTHS = Object.freeze({title: 60, description: 2000, comment: 500, reportDetails: 500, searchText: 100});

/** The values of a report's `reason`. */
export const REPORT_REASONS = ['inappropriate', 'harassment', 'copyright', 'spam', 'other'];

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

// Each message is an error code, which the app translates.
function buildTextSchema(maxLength) {
    return z.string().trim().max(maxLength, 'tooLong');
}

/** The values of Publish. */
export const publicationSchema = z.object({
    title: buildTextSchema(MAX_FIELD_LENGTHS.title).regex(VISIBLE_CHARACTER, 'titleRequired'),
    description: buildTextSchema(MAX_FIELD_LENGTHS.description),
    kind: z.enum(PROGRAM_KINDS),
    isOpenSource: z.literal(true, 'openSourceRequired'),
});

/** The values of a new comment. */
export const commentSchema = z.object({body: buildTextSchema(MAX_FIELD_LENGTHS.comment).regex(VISIBLE_CHARACTER, 'commentRequired')});

/** The values of Report. */
export const reportSchema = z.object({reason: z.enum(REPORT_REASONS, 'reasonRequired'), details: buildTextSchema(MAX_FIELD_LENGTHS.reportDetails)});
