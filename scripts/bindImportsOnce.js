/**
 * A Babel plugin that turns `import {A} from 'a'` into `import {A as _A} from 'a'; const A = _A;`.
 * In CommonJS each use of an import is a property lookup, which costs three times as much as a local constant on Hermes.
 * The constant is read when the module loads, so the plugin suits only modules that are in no import cycle.
 */
module.exports = function bindImportsOnce({template, types}) {
    return {
        visitor: {
            Program(program) {
                const declarations = program.get('body').filter((statement) => statement.isImportDeclaration());
                const constants = declarations
                    .flatMap((declaration) => declaration.node.specifiers)
                    .map((specifier) => {
                        const {local} = specifier;
                        specifier.local = program.scope.generateUidIdentifier(local.name);
                        return template.statement.ast`const ${local} = ${types.cloneNode(specifier.local)};`;
                    });
                const lastImportIndex = declarations.at(-1)?.key ?? -1;
                program.node.body.splice(lastImportIndex + 1, 0, ...constants);
                program.scope.crawl();
            },
        },
    };
};
