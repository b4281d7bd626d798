import {darkColors, lightColors} from './colors';

/** The glyph and circle colours of each waste type, by colour scheme. Only hazardous is amber. */
export const WasteTypeColors = {
    light: {
        plastic: {glyph: '#1565c0', tint: '#dfeeff'},
        construction: {glyph: '#b0432a', tint: '#fde5de'},
        household: {glyph: '#7440c2', tint: '#eee5fd'},
        metal: {glyph: '#44586e', tint: '#dfe7ef'},
        glass: {glyph: '#08757f', tint: '#d5f4f5'},
        electronics: {glyph: '#b02a78', tint: '#fde3f1'},
        organic: {glyph: '#3f7a14', tint: '#e4f5d0'},
        hazardous: {glyph: lightColors.warning, tint: lightColors.warningTint},
        other: {glyph: lightColors.textSecondary, tint: lightColors.surfaceMuted}
    },
    dark: {
        plastic: {glyph: '#85bfff', tint: '#17304f'},
        construction: {glyph: '#ffa48c', tint: '#45241c'},
        household: {glyph: '#c6a6ff', tint: '#30244d'},
        metal: {glyph: '#b7c8db', tint: '#2b3848'},
        glass: {glyph: '#6cdde3', tint: '#11393e'},
        electronics: {glyph: '#ff9bd0', tint: '#441d35'},
        organic: {glyph: '#a9de74', tint: '#283c17'},
        hazardous: {glyph: darkColors.warning, tint: darkColors.warningTint},
        other: {glyph: darkColors.textSecondary, tint: darkColors.surfaceMuted}
    }
};

/** Mid-tones, so that the size pictures are visible on light and dark tiles alike. */
export const SizePictureColors = {
    ground: 'rgba(122, 150, 110, 0.3)',
    bag: '#56637a',
    highlight: 'rgba(255, 255, 255, 0.45)',
    blue: '#3f86d9',
    yellow: '#f2b92c',
    red: '#e0543f',
    green: '#2fa362',
    skin: '#e3a877',
    wood: '#c08a52',
    metal: '#aab4c4',
    window: '#d3ecff',
    tyre: '#414b5c'
};
