import {NodeKind} from '../parser/nodes';
import {CallStack} from './CallStack';
import {CycleMeter} from './CycleMeter';
import {MemoryQuota} from './MemoryQuota';
import {Scope} from './Scope';
import {StringSplicer} from './StringSplicer';

function createState(timerStart) {
    return {
        /** @type {import('../compiler/CodeCache').Instruction} The instruction that runs next, or the one that failed. */
        instruction: null,
        /** Whether the running code has given up the rest of its frame, or has returned from its handler. */
        hasYielded: false,
        /** Whether the main program used its whole budget when it last ran. */
        isBusy: false,
        /** Whether an observer has stopped the program before `instruction`. */
        isSuspended: false,
        hasEnded: false,
        /** @type {import('../BasicError').BasicError | null} */
        error: null,
        isPaused: false,
        isAutomaticPauseEnabled: true,
        needsStartButton: false,
        isReadingInput: false,
        /** Frames in which the main program does not run. */
        waitFrameCount: 0,
        /** @type {import('./CallStack').CallSite | null} */
        vblHandler: null,
        /** @type {import('./CallStack').CallSite | null} */
        rasterHandler: null,
        /** While a handler is active, the main program's next instruction; otherwise null. */
        interruptedInstruction: null,
        interruptedCycles: 0,
        /** The work of this frame's finished handlers. */
        handlerWork: 0,
        timer: timerStart,
        randomState: 0,
        dataIndex: 0,
    };
}

/** All that a running program can change. Commands receive it; the Interpreter drives it. */
export class Runtime {
    /**
     * @param {import('../parser/parseProgram').ParsedProgram} program
     * @param {import('core/machine/Machine').Machine} machine
     * @param {{timerStart: number}} options
     */
    constructor(program, machine, {timerStart}) {
        this.program = program;
        this.machine = machine;
        /** @type {((text: string, line: number) => void) | null} */
        this.onTrace = null;
        this.state = createState(timerStart);
        this.meter = new CycleMeter(this.state);
        this.callStack = new CallStack();
        this.splicer = new StringSplicer();
        /** @type {Scope[]} */
        this.scopes = [];
        this.quota = new MemoryQuota(this.meter, this.scopes);
        /** Holds the globals too: GLOBAL only marks a variable of the main program. */
        this.mainScope = this.createScope([]);
        this.mainScope.isActive = true;
        /** The scope of a call that is nested MAX_CALL_DEPTH deep, which can hold no variable. */
        this.overflowScope = this.createScope([]);
        this.callScopesBySubName = new Map();
        this.handlerScopesBySubName = new Map();
    }

    /**
     * @param {string} subName
     * @returns {Scope} A scope of that SUB that no unfinished CALL is using.
     */
    getInactiveScope(subName) {
        const scopes = this.callScopesBySubName.get(subName) ?? [];
        let scope = scopes.find((candidate) => !candidate.isActive);
        if (!scope) {
            scope = this.createScope(this.getParameters(subName));
            this.callScopesBySubName.set(subName, [...scopes, scope]);
        }
        return scope;
    }

    /**
     * @param {string} subName
     * @returns {Scope} The scope of that SUB as a handler. One is enough, because handlers never overlap.
     */
    getHandlerScope(subName) {
        if (!this.handlerScopesBySubName.has(subName)) {
            this.handlerScopesBySubName.set(subName, this.createScope([]));
        }
        return this.handlerScopesBySubName.get(subName);
    }

    /**
     * @param {string} subName
     * @returns {import('../parser/nodes').Expression[]}
     */
    getParameters(subName) {
        return this.program.subs.get(subName).args[1] ?? [];
    }

    /**
     * A parameter shadows a global, which in turn replaces any other local.
     * @param {Scope} scope
     * @param {string} name
     * @param {boolean} isArray
     * @returns {import('./Variable').Variable | undefined} The record that `name` means in `scope`. It need not be defined.
     */
    findVariable(scope, name, isArray) {
        const local = scope.findVariable(name, isArray);
        const mainVariable = this.mainScope.findVariable(name, isArray);
        return mainVariable?.isGlobal && !local?.isParameter ? mainVariable : local;
    }

    /** Stops the main program or the handler after the running statement. */
    yieldControl() {
        this.state.hasYielded = true;
        this.meter.dispatcher.setSliceLimit(0);
    }

    /** @param {number} frameCount The main program continues this many frames later. */
    waitFrames(frameCount) {
        this.state.waitFrameCount = frameCount - 1;
        this.yieldControl();
    }

    /** Stops the program and its handlers for good. */
    endProgram() {
        this.state.hasEnded = true;
        this.yieldControl();
    }

    createScope(parameterNodes) {
        const scope = new Scope(this.quota);
        parameterNodes.forEach((node) => scope.addVariable(node.value, {isArray: node.kind === NodeKind.ARRAY, isParameter: true}));
        this.scopes.push(scope);
        return scope;
    }
}
