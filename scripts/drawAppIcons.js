/** Writes the native projects' launcher icons, launch images and colours, from the theme. */

const fs = require('node:fs');
const path = require('node:path');
const {darkColors, lightColors} = require('../screens/components/theme/colors');
const {
    CANVAS_SIZE,
    drawGradient,
    drawIconBackground,
    drawIconForeground,
    drawLaunchLogo
} = require('./appArtwork');
const {renderImages} = require('./renderImages');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Greenpin/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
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

const wrapInCanvas = ({size, svg, ...image}) => ({
    ...image,
    svg: `<svg width="${size}" height="${size}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}"
        text-rendering="geometricPrecision">${svg}</svg>`
});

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

COLOR_SCHEMES.forEach(writeAndroidColors);
renderImages(IMAGES.map(wrapInCanvas));
