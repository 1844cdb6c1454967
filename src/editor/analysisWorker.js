// Entry point of the page's worker. Work that reads the whole source runs here, so that it never delays a keystroke.
import {checkSource} from 'core/basic/checkSource';
import {collectSymbols} from 'core/editing/symbols';

// Structured cloning drops the custom properties of an Error.
function serializeError({code, line, column, parameters, suggestion}) {
    return {code, line, column, parameters, suggestion};
}

self.onmessage = ({data: {requestId, sourceCode}}) => {
    const error = checkSource(sourceCode);
    self.postMessage({requestId, error: error && serializeError(error), symbols: collectSymbols(sourceCode)});
};
