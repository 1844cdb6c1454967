import AxeBuilder from '@axe-core/playwright';

// The rules that apply to a native app: every control and picture has a name, and text has enough contrast.
const ACCESSIBILITY_RULES = [
    'aria-command-name',
    'aria-dialog-name',
    'aria-input-field-name',
    'aria-progressbar-name',
    'aria-toggle-field-name',
    'button-name',
    'color-contrast',
    'image-alt',
    'label',
    'link-name',
    'role-img-alt',
];

/**
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<string[]>} The rule, element and cause of each violation on the current screen.
 */
export async function listAccessibilityViolations(page) {
    const {violations} = await new AxeBuilder({page}).setLegacyMode().options({iframes: false, runOnly: ACCESSIBILITY_RULES}).analyze();
    return violations.flatMap(({id, nodes}) => nodes.map((node) => `${id}: ${node.html} ${node.any[0]?.message}`));
}
