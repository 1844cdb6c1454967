import {z} from 'zod';
import {DEFAULT_KEY_MAP} from 'core/input/keyMap';

/** The smallest editor font size, in points. */
export const MIN_FONT_SIZE = 10;

/** The largest editor font size, in points. */
export const MAX_FONT_SIZE = 24;

const playerKeysSchema = z.record(z.enum(Object.keys(DEFAULT_KEY_MAP.player1)), z.string().nullable());

const settingsSchema = z.object({
    fontSize: z.number().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).catch(14),
    volume: z.number().min(0).max(100).catch(80),
    theme: z.enum(['auto', 'light', 'dark']).catch('auto'),
    isVibrationEnabled: z.boolean().catch(true),
    syncEnabled: z.boolean().catch(true),
    keyMap: z.object({player1: playerKeysSchema, player2: playerKeysSchema}).catch(DEFAULT_KEY_MAP),
    blockedAuthors: z.array(z.object({id: z.string(), handle: z.string()})).catch([]),
    tutorialProgress: z
        .object({completedChapterIds: z.array(z.string()), lastChapterId: z.string().nullable()})
        .catch({completedChapterIds: [], lastChapterId: null}),
});

/** @typedef {z.infer<typeof settingsSchema>} Settings */

/**
 * @param {object} values
 * @returns {Settings} `values`, with the default in place of each missing or invalid one.
 */
export function parseSettings(values) {
    return settingsSchema.parse(values);
}
