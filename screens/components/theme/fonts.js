// Each weight is its own family; adding fontWeight makes Android fall back to the system font.
export const Fonts = {
    medium: {fontFamily: 'Montserrat-Medium'},
    semiBold: {fontFamily: 'Montserrat-SemiBold'},
    bold: {fontFamily: 'Montserrat-Bold'}
};

export const TextSizes = {
    title: {fontSize: 24, lineHeight: 31},
    heading: {fontSize: 18, lineHeight: 24},
    body: {fontSize: 15, lineHeight: 21},
    caption: {fontSize: 13, lineHeight: 18},
    label: {fontSize: 12, lineHeight: 16}
};

/** Values of maxFontSizeMultiplier, for text whose container cannot grow or scroll. */
export const MaxFontScale = {tab: 1.1, mapHint: 1.3, bar: 1.5, title: 1.6};
