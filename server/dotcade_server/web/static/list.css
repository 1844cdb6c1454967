.introduction {
    margin: clamp(8px, 2vw, 24px) 0 clamp(16px, 2.5vw, 28px);
}

.introduction p {
    margin-top: 6px;
    color: var(--text-secondary);
    font-size: clamp(0.9375rem, 2vw, 1.0625rem);
}

.toolbar {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin-bottom: clamp(16px, 2vw, 24px);
    font-size: 0.9375rem;
    font-weight: 600;
}

.toolbar a {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-height: 44px;
    padding: 0 16px;
    border-radius: 22px;
}

.tabs {
    display: flex;
    flex: 0 1 480px;
    border-radius: 22px;
    background: var(--control);
    color: var(--text-secondary);
}

.tabs a {
    flex: 1;
    border: 3px solid var(--control);
}

.tabs a[aria-current] {
    background: var(--accent) padding-box;
    color: var(--accent-text);
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    min-width: 0;
}

.chips a {
    max-width: 220px;
    background: var(--control);
}

.chips a[aria-current] {
    background: var(--text-primary);
    color: var(--canvas);
}

.chips .icon,
.likes .icon {
    width: 16px;
    height: 16px;
}

.cartridge-grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(clamp(136px, 22vw, 232px), 1fr));
    gap: clamp(12px, 2vw, 24px);
}

.cartridge img {
    border-radius: 6px;
}

.cartridge .tag {
    position: absolute;
    top: 2px;
    right: 14px;
    background: none;
}

.cartridge h2 {
    margin: 8px 5px 0;
    font-size: clamp(0.9375rem, 2vw, 1.0625rem);
    font-weight: 600;
}

.cartridge p {
    display: flex;
    justify-content: space-between;
    gap: 8px;
    margin: 0 5px;
    color: var(--text-secondary);
    font-size: 0.8125rem;
}

.cartridge h2,
.cartridge .handle,
.chips bdi {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.likes {
    display: flex;
    flex: none;
    align-items: center;
    gap: 4px;
}

.pagination {
    display: flex;
    justify-content: center;
    gap: 12px;
    margin-top: 32px;
}

@media (min-width: 640px) {
    .tabs {
        flex-basis: 300px;
    }
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
    a.cartridge {
        transition:
            translate 150ms,
            box-shadow 150ms,
            border-color 150ms;
    }

    a.cartridge:hover {
        border-color: var(--accent);
        box-shadow: 0 12px 24px rgb(0 0 0 / 15%);
        translate: 0 -4px;
    }
}
