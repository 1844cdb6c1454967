const reactNativeConfig = require('@react-native/eslint-config/flat');
const jsdoc = require('eslint-plugin-jsdoc');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**'];
const DEVELOPMENT_CODE = {regex: '^(test/|(\\.\\./)+(dev|test|e2e|scripts)/)', message: 'Shipped code must not import development code.'};
const APP_LAYER = {regex: '^(\\.\\./)*(app|editor)/', message: 'Imports go app → infra → core.'};
const INFRA_LAYER = {regex: '^(\\.\\./)*infra/', message: 'Imports go app → infra → core. Declare a port in core/ports.'};
const PLATFORM = {regex: '^(node:|react$|react-|@react-|@shopify/)', message: 'This layer must not depend on React, React Native or Node.'};

// Side-effect imports and the fakes of native modules come first, because the libraries that follow depend on them.
const IMPORT_ORDER = ['^\\u0000', '^test/(\\w+/)?native', '^node:', '^@?\\w', '^core/', '^infra/', '^editor/', '^app/', '^generated/', '^test/', '^\\.'];

const EXPORT_JSDOC = {contexts: ['ExportNamedDeclaration[declaration]', 'ExportDefaultDeclaration'], require: {FunctionDeclaration: false}, enableFixer: false};

function restrictImports(directory, patterns) {
    return {files: [`${directory}/**/*.js`], ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = [
    {ignores: ['build/', 'coverage/', 'generated/', 'server/', 'android/', 'ios/']},
    ...reactNativeConfig,
    {languageOptions: {globals: {TextDecoder: 'readonly', TextEncoder: 'readonly', structuredClone: 'readonly'}}, rules: {'no-bitwise': 'off'}},
    {
        files: ['**/*.js'],
        plugins: {jsdoc, 'simple-import-sort': importSort},
        rules: {'jsdoc/require-jsdoc': ['error', EXPORT_JSDOC], 'simple-import-sort/imports': ['error', {groups: [IMPORT_ORDER]}]},
    },
    restrictImports('src/core', [DEVELOPMENT_CODE, APP_LAYER, INFRA_LAYER, PLATFORM]),
    restrictImports('src/infra', [DEVELOPMENT_CODE, APP_LAYER]),
    restrictImports('src/editor', [DEVELOPMENT_CODE, INFRA_LAYER, PLATFORM]),
    restrictImports('src/app', [DEVELOPMENT_CODE]),
    {files: ['*.js', 'scripts/**', 'dev/**', 'test/**', 'e2e/**', ...TEST_FILES], languageOptions: {globals: globals.node}},
    {files: ['test/**'], languageOptions: {globals: globals.jest}},
    {files: ['src/editor/**', 'dev/preview/**', 'e2e/**'], languageOptions: {globals: globals.browser}},
];
