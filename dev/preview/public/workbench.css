.workbench {
    display: flex;
    height: 100%;
    align-items: center;
    justify-content: center;
    gap: 32px;
    color-scheme: light dark;
    color: light-dark(#050916, #f1f4f8);
    background: light-dark(#dfe3ea, #06080b);
    font: 13px 'Montserrat-Medium';
    accent-color: #177a43;
}

.workbench iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 8px solid #2c3440;
    border-radius: 44px;
    box-shadow: 0 16px 48px rgb(5 9 22 / 30%);
}

.workbench aside {
    width: 300px;
    max-height: 100%;
    overflow-y: auto;
}

.workbench h1 {
    font: 18px 'Montserrat-Bold';
}

.workbench fieldset {
    margin: 0 0 10px;
    padding: 10px 14px;
    border: 0;
    border-radius: 16px;
    background: light-dark(#ffffff, #1a2028);
}

.workbench legend {
    float: left;
    padding: 0 0 4px;
    font-family: 'Montserrat-Bold';
}

.workbench :is(label, p) {
    display: flex;
    clear: both;
    min-height: 28px;
    margin: 0;
    align-items: center;
    justify-content: space-between;
}

.workbench :is(select, input[type='number']) {
    box-sizing: border-box;
    width: 130px;
    font: inherit;
}

.workbench input:focus-visible {
    outline: revert;
}
