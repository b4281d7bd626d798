import fs from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const readText = filePath => fs.readFileSync(filePath, 'utf8');

export const listFiles = (directory, suffix = '') =>
    fs
        .readdirSync(directory, {recursive: true})
        .map(name => path.join(directory, name))
        .filter(filePath => filePath.endsWith(suffix) && fs.statSync(filePath).isFile());

/** Throws if the file is not well-formed XML. */
export const findElements = (filePath, tagName) => {
    const parser = new DOMParser({onError: onWarningStopParsing});
    return [
        ...parser.parseFromString(readText(filePath), 'text/xml').getElementsByTagName(tagName)
    ];
};
