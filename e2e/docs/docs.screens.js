import {scaleText} from '../support/device';
import {getButton, getHeading, selectTab} from '../support/locators';
import {test} from '../support/test';
import {finishChapters, getResults, openByTitle, searchDocs} from './support';

const TITLES_BY_SCREEN_NAME = {
    'docs-topic': 'Sprites',
    'docs-command-text': 'PRINT',
    'docs-command-long': 'SPRITE',
    'docs-colors': 'Colours',
    'docs-table': 'Memory map',
    'docs-errors': 'The wrong index',
    'docs-tool': 'Find your way around',
    'docs-steps': 'Say hello',
};

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test.beforeEach(({page}) => getButton(page, 'Docs').click());

test('tabs @layout', async ({page, captureScreen}) => {
    await captureScreen('docs-tutorial');
    await selectTab(page, 'Reference');
    await captureScreen('docs-reference');
    await selectTab(page, 'Examples');
    await captureScreen('docs-examples');
});

test('large text @layout', async ({page, captureScreen}) => {
    await getHeading(page, 'Docs').waitFor();
    await scaleText(page, 1.3);
    await captureScreen('docs-large-text');
});

test('search and command @layout', async ({page, captureScreen}) => {
    await searchDocs(page, 'zzzzqqqq');
    await getHeading(page, 'Nothing found').waitFor();
    await captureScreen('docs-search-empty');
    await searchDocs(page, 'jump');
    await getResults(page).first().waitFor();
    await captureScreen('docs-search');
    await openByTitle(page, 'SCROLL');
    await captureScreen('docs-command');
});

test('chapter @layout', async ({page, captureScreen}) => {
    await openByTitle(page, 'Your first sprite');
    await captureScreen('docs-chapter');
    await getButton(page, 'Show a solution').click();
    await scrollToTop(getHeading(page, 'Challenge'));
    await captureScreen('docs-challenge');
});

test('progress', async ({page, captureScreen}) => {
    await finishChapters(page, 11);
    await getButton(page, 'Back').click();
    await captureScreen('docs-progress');
    await getButton(page, /^Continue: /).click();
    await getButton(page, 'Finish the tutorial').click();
    await captureScreen('docs-progress-complete');
    await getButton(page, 'Say hello, finished').click();
    await scrollToTop(getButton(page, 'Undo'));
    await captureScreen('docs-chapter-complete');
});

test('pages', async ({page, captureScreen}) => {
    for (const [screenName, title] of Object.entries(TITLES_BY_SCREEN_NAME)) {
        await openByTitle(page, title);
        await captureScreen(screenName);
        await getButton(page, 'Back').click();
    }
});
