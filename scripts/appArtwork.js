/** The launcher icons and launch screens, as SVG elements on a square canvas. */

const {displayName} = require('../app.json');
const {darkColors, lightColors} = require('../screens/components/theme/colors');
const {PIN_OUTLINE} = require('../screens/components/theme/pinShape');
const {drawPinIcon} = require('./renderImages');

// Android 12's splash icon is 288 dp wide, so on the launch screen one unit is one dp.
const CANVAS_SIZE = 288;
const CENTER = CANVAS_SIZE / 2;

const drawCheck = (color, size) => drawPinIcon({name: 'check-bold', color, size});

const placePin = (elements, {width, centerY}) => `
    <g transform="translate(${CENTER} ${centerY}) scale(${width / 40}) translate(-20 -25.5)">
        ${elements}
    </g>`;

const drawGradient = (topColor, bottomColor, cornerRadius = 0) => `
    <linearGradient id="gradient" x2="0" y2="1">
        <stop stop-color="${topColor}" /><stop offset="1" stop-color="${bottomColor}" />
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#gradient)" />`;

const drawIconBackground = cornerRadius =>
    drawGradient(
        `color-mix(in srgb, ${lightColors.primary} 55%, ${darkColors.primary})`,
        lightColors.primary,
        cornerRadius
    );

/** The check is cut out, so that the systems can tint the icon. */
const drawIconForeground = (color, width) =>
    placePin(
        `<mask id="check"><rect width="40" height="51" fill="white" />${drawCheck('black', 24)}</mask>
        <path d="${PIN_OUTLINE}" fill="${color}" stroke="${color}" stroke-width="2"
            stroke-linejoin="round" mask="url(#check)" />`,
        // A pin is top-heavy, and looks centred a little below the centre.
        {width, centerY: CENTER + width / 25}
    );

/** Matches the layout of screens/app/LaunchScreen.js. */
const drawLaunchLogo = colors => `
    ${placePin(
        `<path d="${PIN_OUTLINE}" fill="${colors.pinCleaned}" stroke="${colors.white}"
            stroke-width="2.5" stroke-linejoin="round" />${drawCheck(colors.white, 20)}`,
        {width: 88, centerY: CENTER - 23.5}
    )}
    <text x="${CENTER}" y="${CENTER + 64}" font-family="Title" font-size="24"
        fill="${colors.primary}" text-anchor="middle" dominant-baseline="central">${displayName}</text>`;

module.exports = {
    CANVAS_SIZE,
    drawGradient,
    drawIconBackground,
    drawIconForeground,
    drawLaunchLogo
};
