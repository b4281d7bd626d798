/** The server counts code points, whereas String.length counts an emoji as 2 UTF-16 code units. */
export const countCodePoints = text => [...text].length;

/** Replaces Yup's min() and max(), which use String.length. Empty text is left to required(). */
export const buildLengthTest = ({min = 0, max, message}) => ({
    name: 'length',
    message,
    test: text => !text || (countCodePoints(text) >= min && countCodePoints(text) <= max)
});
