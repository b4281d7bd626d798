import {darkColors, lightColors, Tones} from '../../screens/components/theme';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'primary', 'danger', 'warning'];
const BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'mintTop', 'mintBottom'];
const COLOR_PAIRS = [
    ...TEXT_COLORS.flatMap(color => BACKGROUNDS.map(background => [color, background])),
    ...Object.values(Tones).map(({color, background}) => [color, background]),
    ['onPrimary', 'primary'],
    ['onHeader', 'header'],
    ['white', 'facebook']
];

// Relative luminance, as WCAG 2 defines it.
const computeLuminance = hexColor => {
    const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
        const channel = parseInt(digits, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = hexColors => {
    const luminances = hexColors.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

it.each([
    ['light', lightColors],
    ['dark', darkColors]
])('gives all text a contrast of at least 4.5 in the %s theme', (_, colors) => {
    const failingPairs = COLOR_PAIRS.filter(
        pair => computeContrast(pair.map(token => colors[token])) < 4.5
    );

    expect(failingPairs).toEqual([]);
});
