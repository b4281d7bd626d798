.introduction {
    padding-block: clamp(32px, 5vw, 56px);
    background: var(--primary-tint);
}

.introduction p {
    max-width: 720px;
    margin-top: 12px;
    font-size: clamp(0.9375rem, 2vw, 1.125rem);
}

.policy {
    display: grid;
    align-items: start;
    gap: 16px 40px;
    padding-top: var(--gutter);
}

.contents {
    display: flex;
    gap: 8px;
    margin-inline: calc(-1 * var(--gutter));
    padding-inline: var(--gutter);
    overflow-x: auto;
}

.contents a {
    display: flex;
    flex: none;
    align-items: center;
    gap: 10px;
    min-height: 48px;
    padding: 4px 16px;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
    color: inherit;
    font-size: 0.8125rem;
    font-weight: 600;
    text-decoration: none;
}

.contents a:hover {
    background: var(--primary-tint);
}

.policy .icon,
.sections li::marker {
    color: var(--primary);
}

.sections {
    display: grid;
    gap: 16px;
}

.sections section {
    padding: var(--gutter);
    scroll-margin-top: var(--gutter);
}

.sections section:target {
    border-color: var(--primary);
}

.sections h2 {
    display: flex;
    align-items: center;
    gap: 12px;
    font-size: 1.125rem;
    line-height: 1.3;
}

.sections li {
    margin: 12px 0 0 20px;
}

@media (min-width: 840px) {
    .policy {
        grid-template-columns: 280px minmax(0, 1fr);
    }

    .contents {
        position: sticky;
        top: var(--gutter);
        flex-direction: column;
        gap: 0;
        overflow: visible;
    }

    .contents a {
        border: 0;
        background: none;
    }
}
