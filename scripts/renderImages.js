/** Renders SVG to PNG files in Chromium, with the fonts Icons and Title. */

const fs = require('node:fs');
const {chromium} = require('@playwright/test');
const CODE_POINTS = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const {findChromium} = require('./findChromium');

const FONT_PATHS = {
    Icons: 'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    Title: 'assets/fonts/Montserrat-Bold.ttf'
};

const buildFontFace = ([family, fontPath]) => `@font-face {
    font-family: ${family};
    src: url(data:font/ttf;base64,${fs.readFileSync(fontPath, 'base64')});
}`;

/** Draws a Material Design icon in the head of PIN_OUTLINE. */
const drawPinIcon = ({name, color, size, y = 20}) => `
    <text x="20" y="${y}" font-family="Icons" font-size="${size}" fill="${color}"
        text-anchor="middle" dominant-baseline="central">&#${CODE_POINTS[name]};</text>`;

/** @param {{filePath: string, svg: string, scale?: number, isOpaque?: boolean}[]} images */
const renderImages = async images => {
    const fontFaces = Object.entries(FONT_PATHS).map(buildFontFace).join('');
    const browser = await chromium.launch({executablePath: findChromium()});
    try {
        for (const {filePath, svg, scale = 1, isOpaque = false} of images) {
            const page = await browser.newPage({deviceScaleFactor: scale});
            await page.setContent(`<style>${fontFaces} svg { display: block; }</style>${svg}`);
            await page.locator('svg').screenshot({path: filePath, omitBackground: !isOpaque});
            await page.close();
        }
    } finally {
        await browser.close();
    }
};

module.exports = {drawPinIcon, renderImages};
