const {EMULATOR_DIRECTORIES} = require('./scripts/emulatorDirectories');

// Maps an icon's export name to its module: Undo2 is icons/undo-2, and Grid3x3 is icons/grid-3x3.
function getIconModule(iconName) {
    return `lucide-react-native/icons/${iconName.match(/[A-Z][a-z]*|\d+(x\d+)?/g).join('-')}`.toLowerCase();
}

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['transform-inline-environment-variables', {include: ['DOTCADE_API_URL']}],
        '@babel/plugin-transform-export-namespace-from', // zod uses `export * as`, which the preset does not transform.
        // Metro does not tree-shake, so importing from the package's index would bundle all 1,800 icons.
        ['transform-imports', {'lucide-react-native': {transform: getIconModule, preventFullImport: true}}],
        [
            'module-resolver',
            {alias: {core: './src/core', infra: './src/infra', app: './src/app', editor: './src/editor', generated: './generated', test: './test'}},
        ],
    ],
    overrides: [{test: EMULATOR_DIRECTORIES, plugins: ['./scripts/bindImportsOnce.js']}],
};
