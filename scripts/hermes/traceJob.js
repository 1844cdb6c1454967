/** The entry point that `checkConformance.js` runs on Hermes. */
export {runTraceJob as default} from 'core/emulator/trace/runTraceJob';
