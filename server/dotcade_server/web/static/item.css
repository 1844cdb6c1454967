.back-link {
    display: inline-flex;
    align-items: center;
    gap: 4px;
    min-height: 44px;
    margin: 0 0 4px -4px;
    color: var(--text-secondary);
    font-size: 0.9375rem;
    font-weight: 600;
}

.item {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-items: start;
    gap: 20px 40px;
}

.bezel {
    padding: 10px 10px 0;
    border-radius: 16px 16px 36px 16px;
    background: var(--bezel);
    box-shadow: 0 0 0 1px var(--outline);
}

.bezel img {
    border-radius: 4px;
}

.bezel p {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 8px 4px;
    color: #a29eb0;
    font:
        12px/16px Silkscreen,
        monospace;
}

/* The power light. */
.bezel p::before {
    content: '';
    width: 6px;
    height: 6px;
    border-radius: 50%;
    background: #ff6b4a;
    box-shadow: 0 0 6px #ff6b4a;
}

.dpad,
.action-buttons {
    display: none;
}

.about {
    display: grid;
    gap: 16px;
}

.byline {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 12px;
    margin: -16px 0 -10px;
    color: var(--text-secondary);
    font-size: 0.9375rem;
}

.byline a,
.item section header a {
    color: var(--accent);
    font-weight: 600;
    line-height: 44px;
}

.origin {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 44px;
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--control);
    font-size: 0.875rem;
}

.origin bdi {
    font-weight: 600;
}

/* Clipping keeps stacked combining marks from covering other content. */
.user-text {
    overflow: hidden;
    white-space: pre-line;
}

.statistics {
    display: flex;
    padding: 12px 0;
    border-block: 1px solid var(--outline);
}

.statistics div {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    align-items: center;
}

.statistics div + div {
    border-left: 1px solid var(--outline);
}

.statistics dd {
    font-size: 1.25rem;
    font-weight: 700;
}

.statistics dt,
.note,
.comments time {
    color: var(--text-secondary);
    font-size: 0.8125rem;
}

.note a {
    color: var(--accent);
    text-decoration: underline;
}

.actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.actions .button {
    flex: auto;
}

.item section header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 44px;
    font-size: 0.875rem;
}

.item section h2 {
    color: var(--text-secondary);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
}

.panel {
    border: 1px solid var(--outline);
    border-radius: 16px;
    background: var(--panel);
}

.placeholder {
    padding: 24px;
    color: var(--text-secondary);
    font-size: 0.9375rem;
    text-align: center;
}

.source pre {
    max-height: min(640px, 70vh);
    margin-bottom: 8px;
    padding: 14px 16px 14px 0;
    overflow: auto;
    counter-reset: line;
    font:
        0.8125rem/1.6 'JetBrains Mono',
        monospace;
    font-variant-ligatures: none;
    tab-size: 2;
}

.source code {
    font: inherit;
}

.line::before {
    content: counter(line);
    counter-increment: line;
    display: inline-block;
    width: 5ch;
    margin-right: 2ch;
    color: var(--comment);
    text-align: right;
}

.keyword {
    color: var(--keyword);
}

.function {
    color: var(--function);
}

.string {
    color: var(--string);
}

.number {
    color: var(--number);
}

.label {
    color: var(--label);
}

.comment {
    color: var(--comment);
}

.comments li {
    display: flex;
    gap: 12px;
    margin-bottom: 16px;
    font-size: 0.9375rem;
}

.comments b {
    margin-right: 4px;
    font-size: 0.875rem;
    font-weight: 600;
}

.avatar {
    display: grid;
    flex: none;
    place-items: center;
    width: 36px;
    height: 36px;
    border-radius: 10px;
    background: color-mix(in srgb, currentColor 12%, transparent);
    font-weight: 700;
}

/* With enough width, the screen sits in the whole handheld. */
@media (min-width: 760px) {
    .handheld {
        display: grid;
        grid-template-columns: 1fr 500px 1fr;
        place-items: center;
        padding: 24px 0;
        border-radius: 40px 40px 72px 40px;
        background: var(--shell);
        box-shadow: inset 0 -5px 0 rgb(0 0 0 / 12%);
    }

    .bezel {
        width: 100%;
        box-shadow: none;
    }

    .dpad {
        display: grid;
        place-items: center;
        filter: drop-shadow(0 3px 0 rgb(0 0 0 / 30%));
    }

    .dpad::before,
    .dpad::after {
        content: '';
        grid-area: 1 / 1;
        width: 72px;
        height: 24px;
        border-radius: 5px;
        background: var(--key);
    }

    .dpad::after {
        rotate: 90deg;
    }

    .action-buttons {
        display: flex;
        gap: 4px;
    }

    .action-buttons span {
        width: 36px;
        border-radius: 50%;
        background: var(--accent);
        box-shadow: 0 3px 0 rgb(0 0 0 / 30%);
        color: var(--accent-text);
        font:
            16px/36px Silkscreen,
            monospace;
        text-align: center;
        translate: 0 14px;
    }

    .action-buttons span + span {
        translate: 0 -14px;
    }
}

@media (min-width: 1120px) {
    .item {
        grid-template-columns: 712px minmax(0, 1fr);
        row-gap: 32px;
    }
}
