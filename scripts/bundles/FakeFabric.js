function cloneNode(node, {children = node.children, props}) {
    return {props: {...node.props, ...props}, children: [...children]};
}

function listNodeTexts({props, children}) {
    return props.text === undefined ? children.flatMap(listNodeTexts) : [props.text];
}

/** Stands in for the native side of React Native's renderer, and keeps the committed view tree. */
export class FakeFabric {
    #rootNodes = [];

    /** The value of the `nativeFabricUIManager` global. */
    uiManager = {
        createNode: (_tag, _viewName, _rootTag, props) => ({props: {...props}, children: []}),
        cloneNodeWithNewChildren: (node) => cloneNode(node, {children: []}),
        cloneNodeWithNewProps: (node, props) => cloneNode(node, {props}),
        cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, {children: [], props}),
        appendChild: (parent, child) => parent.children.push(child),
        createChildSet: () => [],
        appendChildToSet: (nodes, node) => nodes.push(node),
        completeRoot: (_rootTag, nodes) => {
            this.#rootNodes = nodes;
        },
        registerEventHandler() {},
    };

    /** @returns {string[]} The texts on the screen. */
    listTexts() {
        return this.#rootNodes.flatMap(listNodeTexts);
    }
}
