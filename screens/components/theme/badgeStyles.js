/** Each badge's glyph and its three shades, which are the same in both colour schemes. */
export const BADGE_STYLES = {
    first_report: {
        icon: 'material:flag-variant',
        light: '#6fdc9f',
        base: '#22a05a',
        dark: '#0f6334'
    },
    spotter: {icon: 'material:binoculars', light: '#82bdff', base: '#2b7fe0', dark: '#154c9c'},
    watchdog: {icon: 'material:shield-search', light: '#bfa2ff', base: '#7f52dd', dark: '#4b2a9c'},
    follow_up: {icon: 'material:camera-retake', light: '#ffbd78', base: '#ea7a1e', dark: '#a8470a'},
    cleaner: {icon: 'material:broom', light: '#6adfe2', base: '#14a0ab', dark: '#08636e'},
    clean_sweep: {icon: 'material:creation', light: '#ffe27e', base: '#e2a512', dark: '#9c6604'},
    globetrotter: {icon: 'material:earth', light: '#ff9fc4', base: '#dc4585', dark: '#951d55'}
};
