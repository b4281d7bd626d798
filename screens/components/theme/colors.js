const constantColors = {
    pinReported: '#d03a2b',
    pinCleaned: '#177a43',
    pinPending: '#5a6684',
    userLocation: '#1976d2',
    facebook: '#0866ff',
    white: '#ffffff',
    black: '#000000',
    scrim: 'rgba(5, 9, 22, 0.66)',
    transparent: 'transparent'
};

export const lightColors = {
    ...constantColors,
    primary: '#177a43',
    onPrimary: '#ffffff',
    primaryTint: '#dcffeb',
    textPrimary: '#050916',
    textSecondary: '#5a6684',
    background: '#f5f7fa',
    surface: '#ffffff',
    surfaceMuted: '#e9ecf2',
    surfaceOutline: '#ffffff',
    border: '#e2e6ed',
    controlBorder: '#8590a8',
    danger: '#b5301f',
    dangerTint: '#fdebe8',
    warning: '#92400e',
    warningTint: '#fef3c7',
    header: '#177a43',
    onHeader: '#ffffff',
    mintTop: '#f0faf4',
    mintBottom: '#d4f7e2'
};

export const darkColors = {
    ...constantColors,
    primary: '#4cd08a',
    onPrimary: '#05230f',
    primaryTint: '#163626',
    textPrimary: '#f1f4f8',
    textSecondary: '#a3adc2',
    background: '#0f1318',
    surface: '#1a2028',
    surfaceMuted: '#262e39',
    // Shadows are invisible on a dark background, so an outline separates floating surfaces.
    surfaceOutline: '#3a4453',
    border: '#2c3440',
    controlBorder: '#66718a',
    danger: '#ff9586',
    dangerTint: '#3d1d19',
    warning: '#fcd34d',
    warningTint: '#3a2c0c',
    header: '#163626',
    onHeader: '#f1f4f8',
    mintTop: '#0f1318',
    mintBottom: '#12291e'
};

/** Pairs of colour tokens for text on a tinted background. */
export const Tones = {
    success: {color: 'primary', background: 'primaryTint'},
    danger: {color: 'danger', background: 'dangerTint'},
    warning: {color: 'warning', background: 'warningTint'},
    neutral: {color: 'textPrimary', background: 'surfaceMuted'}
};
