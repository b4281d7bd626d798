/** Writes the map's pins and cluster rings to assets/images/map/. */

const {lightColors: colors} = require('../screens/components/theme/colors');
const {PIN_OUTLINE} = require('../screens/components/theme/pinShape');
const {STATUS_ICONS} = require('../screens/components/theme/dumpIcons');
const {drawPinIcon, renderImages} = require('./renderImages');

const OUTPUT_DIRECTORY = 'assets/images/map';
const RING_SEGMENT_COUNT = 8;
const SHADOW_STYLE = 'filter: drop-shadow(0 1px 1.5px rgba(5, 9, 22, 0.35))';

const drawPin = (color, icon) => `
    <svg width="58" height="68" viewBox="-4 -2.5 48 56.5">
        <path style="${SHADOW_STYLE}" d="${PIN_OUTLINE}" fill="${color}" stroke="${colors.white}"
            stroke-width="2.5" stroke-linejoin="round" />
        ${drawPinIcon({name: icon.replace('material:', ''), color: colors.white, size: 21, y: 20.5})}
    </svg>`;

const drawRing = cleanedSegmentCount => `
    <svg width="74" height="74" viewBox="-37 -37 74 74" fill="none">
        <circle style="${SHADOW_STYLE}" r="29.5" stroke="${colors.white}" stroke-width="3" />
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

const listScaledImages = ([name, svg]) =>
    [1, 2, 3].map(scale => {
        const suffix = scale === 1 ? '' : `@${scale}x`;
        return {filePath: `${OUTPUT_DIRECTORY}/${name}${suffix}.png`, svg, scale};
    });

renderImages(IMAGES.flatMap(listScaledImages));
