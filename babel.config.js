module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['transform-inline-environment-variables', {include: ['DOTCADE_API_URL']}],
        '@babel/plugin-transform-export-namespace-from', // zod uses `export * as`, which the preset does not transform.
        [
            'module-resolver',
            {alias: {core: './src/core', infra: './src/infra', app: './src/app', editor: './src/editor', generated: './generated', test: './test'}},
        ],
    ],
};
