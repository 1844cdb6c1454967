/* The app sets the custom properties from its theme. Selectors start with `body .cm-editor` to outrank CodeMirror's base theme. */

@font-face {
    font-family: 'JetBrains Mono';
    src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}

html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: var(--canvas);
    -webkit-tap-highlight-color: transparent;
    -webkit-text-size-adjust: 100%;
}

::selection {
    background: var(--selection);
}

body .cm-editor {
    height: 100%;
    color: var(--textPrimary);
    font-size: var(--fontSize);

    &.cm-focused {
        outline: none;
    }

    .cm-scroller {
        overflow-y: auto;
        font-family: 'JetBrains Mono', monospace;
        font-variant-ligatures: none;
        line-height: calc(var(--fontSize) * 1.65);
    }

    .cm-content {
        padding: 8px 0 48px;
        caret-color: var(--accent);
    }

    .cm-line {
        padding: 0 8px 0 calc(4px + var(--wrap-indentation, 0px));
        text-indent: calc(-1 * var(--wrap-indentation, 0px));

        * {
            text-indent: 0;
        }
    }

    .cm-placeholder {
        color: var(--comment);
    }

    .cm-specialChar {
        color: var(--error);
    }

    .cm-panels {
        border: none;
    }

    .cm-gutters {
        border: none;
        background: var(--canvas);
        color: var(--comment);
        user-select: none;
    }

    .cm-lineNumbers .cm-gutterElement {
        position: relative;
        z-index: 0;
        min-width: 44px;
        padding: 0 9px 0 10px;
        font-size: 0.86em;
        cursor: pointer;
    }

    .cm-activeLine,
    .cm-activeLineGutter {
        background: var(--panel);
    }

    .cm-activeLineGutter {
        color: var(--textPrimary);
    }

    .error-line,
    .error-gutter {
        background: var(--errorSurface);
    }

    .error-gutter {
        box-shadow: inset 3px 0 var(--error);
        color: var(--textPrimary);
    }

    .error-word {
        text-decoration-line: underline;
        text-decoration-style: wavy;
        text-decoration-color: var(--error);
        text-decoration-skip-ink: none;
        text-underline-offset: 3px;
    }

    .breakpoint {
        color: var(--accentText);

        &::before {
            content: '';
            position: absolute;
            z-index: -1;
            inset: 2px 1px auto 5px;
            height: calc(var(--fontSize) * 1.65 - 4px);
            border-radius: 4px;
            background: var(--accent);
            clip-path: polygon(0 0, calc(100% - 7px) 0, 100% 50%, calc(100% - 7px) 100%, 0 100%);
        }
    }

    .cm-searchMatch {
        border-radius: 3px;
        background: none;
        box-shadow: 0 0 0 1px var(--warning);
    }

    .cm-searchMatch-selected,
    .cm-searchMatch-selected * {
        background: var(--warning);
        color: var(--canvas);

        &::selection {
            background: transparent;
        }
    }
}

.syntax-keyword {
    color: var(--keyword);
}

.syntax-function {
    color: var(--function);
}

.syntax-string {
    color: var(--string);
}

.syntax-number {
    color: var(--number);
}

.syntax-label {
    color: var(--label);
}

.syntax-comment {
    color: var(--comment);
}
