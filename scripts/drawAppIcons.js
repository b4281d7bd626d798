/** Writes the native projects' launcher icons, launch images and colours, from the theme. */

const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {darkColors, lightColors} = require('../screens/components/theme/colors');
const {
    CANVAS_SIZE,
    drawGradient,
    drawIconBackground,
    drawIconForeground,
    drawLaunchLogo
} = require('./appArtwork');
const {findChromium} = require('./findChromium');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Greenpin/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const FONT_PATHS = {
    Icons: 'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    Title: 'assets/fonts/Montserrat-Bold.ttf'
};
const COLOR_SCHEMES = [
    {name: 'light', qualifier: '', colors: lightColors},
    {name: 'dark', qualifier: '-night', colors: darkColors}
];

const drawIcon = cornerRadius =>
    drawIconBackground(cornerRadius) + drawIconForeground(lightColors.white, 168);

const listAndroidIcons = ([density, scale]) => {
    const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    return [
        {filePath: `${prefix}.png`, size: 48 * scale, svg: drawIcon(CANVAS_SIZE / 2)},
        {filePath: `${prefix}_background.png`, size: 108 * scale, svg: drawIconBackground()},
        // Launchers show the central 72 dp of an adaptive icon's 108 dp.
        {
            filePath: `${prefix}_foreground.png`,
            size: 108 * scale,
            svg: drawIconForeground(lightColors.white, 104)
        }
    ];
};

const listLaunchImages = ({name, qualifier, colors}) => [
    {
        filePath: `${ANDROID_RESOURCES}/drawable${qualifier}-xxxhdpi/launch_logo.png`,
        size: CANVAS_SIZE * 4,
        svg: drawLaunchLogo(colors)
    },
    {
        filePath: `${IOS_ASSETS}/LaunchLogo.imageset/${name}.png`,
        size: CANVAS_SIZE * 3,
        svg: drawLaunchLogo(colors)
    },
    {
        filePath: `${IOS_ASSETS}/LaunchBackground.imageset/${name}.png`,
        size: CANVAS_SIZE,
        svg: drawGradient(colors.mintTop, colors.mintBottom)
    }
];

const IMAGES = [
    ...Object.entries(ANDROID_DENSITIES).flatMap(listAndroidIcons),
    ...COLOR_SCHEMES.flatMap(listLaunchImages),
    // The App Store rejects a default icon with an alpha channel; iOS draws the dark background.
    {
        filePath: `${IOS_ASSETS}/AppIcon.appiconset/light.png`,
        size: 1024,
        svg: drawIcon(),
        isOpaque: true
    },
    {
        filePath: `${IOS_ASSETS}/AppIcon.appiconset/dark.png`,
        size: 1024,
        svg: drawIconForeground(darkColors.primary, 168)
    }
];

const buildFontFace = ([family, fontPath]) => `@font-face {
    font-family: ${family};
    src: url(data:font/ttf;base64,${fs.readFileSync(fontPath, 'base64')});
}`;

const writeImage = async (page, {filePath, size, svg, isOpaque = false}) => {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(`
        <style>${Object.entries(FONT_PATHS).map(buildFontFace).join('')} body { margin: 0; }</style>
        <svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" text-rendering="geometricPrecision">${svg}</svg>`);
    await page.screenshot({path: filePath, omitBackground: !isOpaque});
};

const writeAndroidColors = ({qualifier, colors}) => {
    const filePath = `${ANDROID_RESOURCES}/values${qualifier}/colors.xml`;
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(
        filePath,
        `<!-- Written by "npm run generate:icons". -->
<resources>
    <color name="background">${colors.background}</color>
    <color name="mint_bottom">${colors.mintBottom}</color>
    <color name="mint_top">${colors.mintTop}</color>
    <color name="primary">${colors.primary}</color>
</resources>
`
    );
};

const writeAssets = async () => {
    COLOR_SCHEMES.forEach(writeAndroidColors);
    const browser = await chromium.launch({executablePath: findChromium()});
    try {
        const page = await browser.newPage();
        for (const image of IMAGES) {
            await writeImage(page, image);
        }
    } finally {
        await browser.close();
    }
};

writeAssets();
