/** Writes the map's pins and cluster rings to assets/images/map/. */

const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {lightColors: colors} = require('../screens/components/theme/colors');
const {PIN_OUTLINE} = require('../screens/components/theme/pinShape');
const {STATUS_ICONS} = require('../screens/components/theme/dumpIcons');
const {findChromium} = require('./findChromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images/map');
const ICON_DIRECTORY = path.join(
    __dirname,
    '../node_modules/@react-native-vector-icons/material-design-icons'
);
const CODE_POINTS = require(path.join(ICON_DIRECTORY, 'glyphmaps/MaterialDesignIcons.json'));
const ICON_FONT = fs.readFileSync(path.join(ICON_DIRECTORY, 'fonts/MaterialDesignIcons.ttf'));

const RING_SEGMENT_COUNT = 8;

const drawPin = (color, icon) => `
    <svg width="58" height="68" viewBox="-4 -2.5 48 56.5">
        <path class="shadow" d="${PIN_OUTLINE}" fill="${color}" stroke="${colors.white}"
            stroke-width="2.5" stroke-linejoin="round" />
        <text x="20" y="20.5" font-family="Icons" font-size="21" fill="${colors.white}"
            text-anchor="middle" dominant-baseline="central">
            &#${CODE_POINTS[icon.replace('material:', '')]};
        </text>
    </svg>`;

const drawRing = cleanedSegmentCount => `
    <svg width="74" height="74" viewBox="-37 -37 74 74" fill="none">
        <circle class="shadow" r="29.5" stroke="${colors.white}" stroke-width="3" />
        <circle r="26" stroke-width="6"
            stroke="${cleanedSegmentCount === RING_SEGMENT_COUNT ? colors.pinCleaned : colors.pinReported}" />
        <circle r="26" stroke="${colors.pinCleaned}" stroke-width="6" transform="rotate(-90)"
            pathLength="${RING_SEGMENT_COUNT}"
            stroke-dasharray="${cleanedSegmentCount} ${RING_SEGMENT_COUNT}" />
    </svg>`;

const IMAGES = [
    ['reported', drawPin(colors.pinReported, STATUS_ICONS.reported)],
    ['cleaned', drawPin(colors.pinCleaned, STATUS_ICONS.cleaned)],
    ['pending', drawPin(colors.pinPending, 'material:clock-outline')],
    ...Array.from({length: RING_SEGMENT_COUNT + 1}, (_, index) => [`ring${index}`, drawRing(index)])
];

const PAGE = `
    <style>
        @font-face {
            font-family: Icons;
            src: url(data:font/ttf;base64,${ICON_FONT.toString('base64')});
        }
        svg { display: block; }
        .shadow { filter: drop-shadow(0 1px 1.5px rgba(5, 9, 22, 0.35)); }
    </style>
    ${IMAGES.map(([name, svg]) => `<div id="${name}">${svg}</div>`).join('')}`;

const writeImages = async (browser, scale) => {
    const page = await browser.newPage({deviceScaleFactor: scale});
    await page.setContent(PAGE);
    await page.evaluate('document.fonts.ready');
    const suffix = scale === 1 ? '' : `@${scale}x`;
    for (const [name] of IMAGES) {
        const filePath = path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`);
        await page.locator(`#${name} svg`).screenshot({path: filePath, omitBackground: true});
    }
};

const drawMapImages = async () => {
    const browser = await chromium.launch({executablePath: findChromium()});
    try {
        await Promise.all([1, 2, 3].map(scale => writeImages(browser, scale)));
    } finally {
        await browser.close();
    }
};

drawMapImages();
