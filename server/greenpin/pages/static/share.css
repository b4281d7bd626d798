.dump {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
}

.gallery {
    display: flex;
    margin-inline: calc(-1 * var(--gutter));
    overflow-x: auto;
    scroll-snap-type: x mandatory;
}

.gallery a {
    position: relative;
    flex: 0 0 100%;
    overflow: hidden;
    background: var(--border);
    scroll-snap-align: start;
}

.gallery img {
    width: 100%;
    height: auto;
    aspect-ratio: 3 / 2;
    object-fit: cover;
}

.photo-caption,
.photo-number {
    position: absolute;
    bottom: 12px;
    padding: 4px 12px;
    border-radius: 16px;
    background: rgb(5 9 22 / 72%);
    color: white;
    font-size: 0.75rem;
    font-weight: 600;
}

.photo-caption {
    left: 12px;
}

.photo-caption time::before {
    content: '· ';
}

.photo-number {
    right: 12px;
}

.overview,
.history {
    display: grid;
    align-content: start;
    gap: 12px;
    padding-top: 20px;
}

.status-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
}

.label {
    color: var(--text-secondary);
    font-size: 0.8125rem;
    font-weight: 600;
    letter-spacing: 0.05em;
    text-transform: uppercase;
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.chip {
    display: flex;
    flex: none;
    align-items: center;
    gap: 6px;
    padding: 5px 12px;
    border-radius: 16px;
    background: var(--border);
    font-size: 0.8125rem;
    font-weight: 600;
}

.reported {
    background: var(--danger-tint);
    color: var(--danger);
}

.cleaned {
    background: var(--primary-tint);
    color: var(--primary);
}

.update,
.hazardous {
    background: var(--warning-tint);
    color: var(--warning);
}

.note {
    white-space: pre-line;
}

.button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 52px;
    padding: 8px 24px;
    border: 1.5px solid var(--primary);
    border-radius: 26px;
    background: var(--surface);
    font-weight: 600;
    text-decoration: none;
}

.button:hover {
    filter: brightness(0.95);
}

.button.primary {
    margin-top: 8px;
    background: var(--primary);
    color: var(--on-primary);
}

.facts {
    margin-top: 8px;
}

.facts,
.history ol {
    padding-inline: 16px;
}

.facts div,
.history li {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 12px;
    padding-block: 12px;
}

.facts div + div,
.history li + li {
    border-top: 1px solid var(--border);
}

.facts dt {
    flex: auto;
    color: var(--text-secondary);
}

.facts dd,
.history h3 {
    font-size: inherit;
    font-weight: 600;
}

.coordinates {
    user-select: all;
}

.disclaimer,
.event-byline {
    color: var(--text-secondary);
    font-size: 0.8125rem;
}

.event-text {
    flex: 1 1 130px;
}

.thumbnails {
    display: flex;
    align-items: start;
    gap: 6px;
    margin-left: auto;
}

.thumbnails img {
    border-radius: 12px;
    background: var(--border);
    object-fit: cover;
}

@media (min-width: 840px) {
    .dump {
        max-width: 640px;
        padding-top: 12px;
    }

    .dump:has(.gallery) {
        grid-template-columns: minmax(0, 1fr) 400px;
        grid-template-rows: auto 1fr;
        column-gap: 40px;
        max-width: 1080px;
    }

    .gallery + .overview {
        grid-area: 1 / 2 / span 2;
    }

    .gallery {
        flex-wrap: wrap;
        gap: 8px;
        margin: 20px 0 0;
        overflow: visible;
    }

    .gallery a {
        border-radius: 16px;
    }

    .gallery a + a {
        flex: 1 1 22%;
    }

    .gallery a + a img {
        height: 140px;
    }

    .gallery a + a time,
    .photo-number {
        display: none;
    }
}
