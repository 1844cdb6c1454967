// Entry point of the page's worker. Work that reads the whole source runs here, so that it never delays a keystroke.
import {checkSource} from 'core/basic/checkSource';
import {collectSymbols} from 'core/editing/symbols';

self.onmessage = ({data: {requestId, sourceCode}}) => {
    const error = checkSource(sourceCode);
    // Structured cloning would drop the custom properties of an Error.
    self.postMessage({requestId, error: error && {...error}, symbols: collectSymbols(sourceCode)});
};
