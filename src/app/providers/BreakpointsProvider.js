import {createContext, useCallback, useContext, useMemo, useState} from 'react';
import {toggleBreakpointLine} from 'core/editing/breakpointLines';
import {getProgramKey} from 'core/program/programRef';

const BreakpointsContext = createContext(null);
const NO_LINES = [];

/** Holds each program's breakpoints until the app exits, so that the editor and the debugger share them. */
export function BreakpointsProvider({children}) {
    const [linesByProgram, setLinesByProgram] = useState({});
    const value = useMemo(() => ({linesByProgram, setLinesByProgram}), [linesByProgram]);
    return <BreakpointsContext value={value}>{children}</BreakpointsContext>;
}

/**
 * @param {import('core/program/programRef').ProgramRef} programRef
 * @returns {{lines: number[], setLines: (lines: number[]) => void, toggleLine: (line: number) => void}} `lines` is 1-based and ascending,
 *     and is the very array that was last passed to `setLines`.
 */
export function useBreakpoints(programRef) {
    const {linesByProgram, setLinesByProgram} = useContext(BreakpointsContext);
    const key = getProgramKey(programRef);

    const setLines = useCallback((lines) => setLinesByProgram((current) => ({...current, [key]: lines})), [key, setLinesByProgram]);
    const toggleLine = useCallback(
        (line) => setLinesByProgram((current) => ({...current, [key]: toggleBreakpointLine(current[key] ?? NO_LINES, line)})),
        [key, setLinesByProgram],
    );

    return {lines: linesByProgram[key] ?? NO_LINES, setLines, toggleLine};
}
