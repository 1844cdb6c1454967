import {ChallengeCard} from './ChallengeCard';
import {ExcerptCard, MistakeCard} from './codeCards';
import {ColorChart} from './ColorChart';
import {ExampleCard} from './ExampleCard';
import {ScreenshotCard} from './Figure';
import {SyntaxCards} from './SyntaxCards';
import {Table} from './Table';
import {Heading, List, Paragraph, Tip} from './textBlocks';

const COMPONENTS_BY_TYPE = {
    challenge: ChallengeCard,
    colorChart: ColorChart,
    example: ExampleCard,
    excerpt: ExcerptCard,
    heading: Heading,
    list: List,
    mistake: MistakeCard,
    paragraph: Paragraph,
    screenshot: ScreenshotCard,
    syntax: SyntaxCards,
    table: Table,
    tip: Tip,
};

/** @typedef {{block: import('core/docs/docsModel').Block, page: import('core/docs/docsModel').Page}} BlockProps */

/**
 * One block of a page, of any type.
 * @param {BlockProps} props
 */
export function Block({block, page}) {
    const Component = COMPONENTS_BY_TYPE[block.type];

    return <Component block={block} page={page} />;
}
