/** The SVG path of a pin, in a box of 40 x 51. The map images and the app icons use it too. */
export const PIN_OUTLINE = 'M20 49C13 39 2 30.5 2 20a18 18 0 0 1 36 0c0 10.5-11 19-18 29Z';
