/* Tokens, the page frame and shared components. The colours equal those in src/app/theme. */

@font-face {
    font-family: Silkscreen;
    src: url('fonts/Silkscreen-Regular.ttf');
    font-display: swap;
}

@font-face {
    font-family: 'JetBrains Mono';
    src: url('fonts/JetBrainsMono-Regular.ttf');
    font-display: swap;
}

:root {
    color-scheme: light dark;
    --canvas: #f6f3ec;
    --panel: #ffffff;
    --control: #ece8de;
    --outline: #ddd8cb;
    --text-primary: #1d1b24;
    --text-secondary: #666273;
    --accent: #c93a1b;
    --accent-text: #ffffff;
    --shell: #e6e0d2;
    --key: #45414f;
    --bezel: #0c0b10;
    --keyword: #b8341a;
    --function: #0a6a8a;
    --string: #24711c;
    --number: #8a5a00;
    --label: #6b3fc0;
    --comment: #706c7c;
    --page-margin: clamp(16px, 4vw, 32px);
}

@media (prefers-color-scheme: dark) {
    :root {
        --canvas: #131218;
        --panel: #1e1c25;
        --control: #2a2833;
        --outline: #383544;
        --text-primary: #f3f0ea;
        --text-secondary: #a29eb0;
        --accent: #ff6b4a;
        --accent-text: #1b0b06;
        --shell: #2a2833;
        --keyword: #ff8f73;
        --function: #6fd3f2;
        --string: #9be28b;
        --number: #ffc857;
        --label: #c9a7ff;
        --comment: #8e8a9e;
    }
}

*,
::before,
::after {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
}

body {
    display: flex;
    flex-direction: column;
    max-width: 1200px;
    min-height: 100vh;
    margin: 0 auto;
    padding: 0 var(--page-margin);
    background: var(--canvas);
    color: var(--text-primary);
    font:
        1rem/1.45 -apple-system,
        BlinkMacSystemFont,
        Inter,
        'Segoe UI',
        Roboto,
        Arial,
        sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
}

main {
    flex: 1;
}

a {
    color: inherit;
    text-decoration: none;
}

a:active {
    opacity: 0.75;
}

ul {
    list-style: none;
}

h1 {
    font-size: clamp(1.625rem, 4vw, 2.5rem);
    line-height: 1.15;
    letter-spacing: -0.025em;
}

:focus-visible,
.search:focus-within {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
}

.site-header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    padding: clamp(12px, 2vw, 24px) 0;
}

.wordmark {
    flex: none;
    font:
        24px/44px Silkscreen,
        monospace;
}

.wordmark span {
    color: var(--accent);
}

.search {
    display: flex;
    flex: 0 1 360px;
    min-width: 0;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--panel);
}

.search button {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border: 0;
    background: none;
    color: var(--text-secondary);
    cursor: pointer;
}

.search input {
    width: 100%;
    padding-right: 8px;
    border: 0;
    outline: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-overflow: ellipsis;
}

.search input::placeholder {
    color: var(--text-secondary);
}

.site-footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 4px 24px;
    margin-top: 56px;
    padding: 24px 0 32px;
    border-top: 1px solid var(--outline);
    color: var(--text-secondary);
    font-size: 0.8125rem;
}

.icon {
    flex: none;
    width: 20px;
    height: 20px;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.pixel-art {
    display: block;
    width: 100%;
    height: auto;
    background: var(--bezel);
    image-rendering: pixelated;
}

.button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 48px;
    padding: 8px 20px;
    border-radius: 12px;
    background: var(--control);
    font-weight: 600;
}

.button.primary {
    background: var(--accent);
    color: var(--accent-text);
}

.button:hover {
    filter: brightness(0.95);
}

.tag {
    padding: 2px 8px;
    border-radius: 6px;
    background: var(--control);
    color: var(--text-secondary);
    font:
        11px/16px Silkscreen,
        monospace;
}

.cartridge {
    position: relative;
    display: block;
    padding: 24px 7px 10px;
    border: 1px solid var(--outline);
    border-radius: 12px 28px 12px 12px;
    background: var(--panel);
}

/* The grip ridges. */
.cartridge::before {
    content: '';
    position: absolute;
    top: 8px;
    left: 12px;
    width: 45px;
    height: 8px;
    background: repeating-linear-gradient(90deg, var(--outline) 0 3px, transparent 3px 8px);
}

.state-view {
    display: grid;
    justify-items: center;
    gap: 8px;
    padding: 56px 0 16px;
    text-align: center;
}

.state-view .cartridge {
    width: 160px;
    margin-bottom: 24px;
    padding-bottom: 24px;
    rotate: -6deg;
}

.state-view .heading {
    font-size: 1.375rem;
}

.state-view p {
    max-width: 320px;
    text-wrap: balance;
    margin-bottom: 12px;
    color: var(--text-secondary);
}

.blank-screen {
    aspect-ratio: 5 / 4;
    padding: 10px;
    border-radius: 6px;
    background: #005555;
    color: #ffffff;
    font:
        16px/20px Silkscreen,
        monospace;
    text-align: left;
}

/* The text cursor. */
.blank-screen::after {
    content: '';
    display: block;
    width: 10px;
    height: 16px;
    margin: 4px 2px;
    background: currentColor;
}
