module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        [
            'module-resolver',
            {alias: {core: './src/core', infra: './src/infra', app: './src/app', editor: './src/editor', generated: './generated', test: './test'}},
        ],
    ],
};
