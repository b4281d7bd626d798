@font-face {
    font-family: Montserrat;
    font-weight: 500;
    font-display: swap;
    src: url('Montserrat-Medium.woff2');
}
@font-face {
    font-family: Montserrat;
    font-weight: 600;
    font-display: swap;
    src: url('Montserrat-SemiBold.woff2');
}
@font-face {
    font-family: Montserrat;
    font-weight: 700;
    font-display: swap;
    src: url('Montserrat-Bold.woff2');
}

/* The app's theme tokens. */
:root {
    --primary: #177a43;
    --on-primary: #ffffff;
    --primary-tint: #dcffeb;
    --text-primary: #050916;
    --text-secondary: #5a6684;
    --background: #f5f7fa;
    --surface: #ffffff;
    --border: #e2e6ed;
    --danger: #b5301f;
    --danger-tint: #fdebe8;
    --warning: #92400e;
    --warning-tint: #fef3c7;
    --header: var(--primary);
    --on-header: var(--on-primary);
    --gutter: 16px;
}

@media (prefers-color-scheme: dark) {
    :root {
        --primary: #4cd08a;
        --on-primary: #05230f;
        --primary-tint: #163626;
        --text-primary: #f1f4f8;
        --text-secondary: #a3adc2;
        --background: #0f1318;
        --surface: #1a2028;
        --border: #2c3440;
        --danger: #ff9586;
        --danger-tint: #3d1d19;
        --warning: #fcd34d;
        --warning-tint: #3a2c0c;
        --header: var(--surface);
        --on-header: var(--text-primary);
    }
}

@media (min-width: 840px) {
    :root {
        --gutter: 24px;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
}

body {
    display: flex;
    flex-direction: column;
    min-height: 100vh;
    background: var(--background);
    color: var(--text-primary);
    font:
        500 0.9375rem/1.55 Montserrat,
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}

main {
    flex: 1;
    padding-bottom: 48px;
}

h1 {
    font-size: clamp(1.375rem, 6.2vw, 2rem);
    line-height: 1.2;
}

a {
    color: var(--primary);
    text-underline-offset: 3px;
}

a:active {
    opacity: 0.7;
}

:focus-visible {
    outline: 3px solid var(--primary);
    outline-offset: 2px;
}

img {
    display: block;
}

.container {
    max-width: 1080px;
    margin-inline: auto;
    padding-inline: var(--gutter);
}

.card {
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
}

.icon {
    flex: none;
    width: 1.35em;
    height: 1.35em;
    fill: currentColor;
}

.icon-circle {
    display: grid;
    flex: none;
    place-items: center;
    width: 40px;
    height: 40px;
    border-radius: 50%;
    background: var(--primary-tint);
    color: var(--primary);
    font-size: 16px;
}

.notice {
    display: flex;
    gap: 12px;
    padding: 16px var(--gutter);
    border-radius: 16px;
    font-weight: 600;
}

.site-header {
    background: var(--header);
    color: var(--on-header);
    font-size: 0.75rem;
    line-height: 1.3;
}

.site-header .container {
    display: flex;
    align-items: center;
    gap: 12px;
    padding-block: 12px;
}

.site-header strong {
    display: block;
    font-size: 1.125rem;
}

.site-footer {
    padding-block: 12px 32px;
    border-top: 1px solid var(--border);
    background: var(--surface);
    color: var(--text-secondary);
    font-size: 0.8125rem;
    text-align: center;
}

.footer-links,
.languages {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
}

.footer-links a,
.languages a {
    padding: 14px 12px;
}

.footer-links {
    font-weight: 600;
}

.languages {
    margin-bottom: 12px;
}

.languages a {
    border-radius: 12px;
    color: inherit;
    text-decoration: none;
}

.languages a:hover,
.languages [aria-current] {
    background: var(--primary-tint);
    color: var(--primary);
}

.not-found {
    display: grid;
    justify-items: center;
    gap: 16px;
    max-width: 480px;
    padding-top: 64px;
    text-align: center;
}

.not-found p {
    color: var(--text-secondary);
}

.not-found .backdrop {
    fill: var(--primary-tint);
}

.not-found path {
    fill: none;
    stroke: var(--primary);
    stroke-width: 4;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.not-found .paper {
    fill: var(--surface);
}
