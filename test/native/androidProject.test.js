import fs from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {findElements, listFiles, readText} from './support/projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/org/greenpin/app';
const XML_PATHS = [MANIFEST_PATH, ...listFiles(RESOURCE_DIRECTORY, '.xml')];

const getName = element => element.getAttribute('android:name');

const listResourceIds = filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return type === 'values'
        ? findElements(filePath, '*').map(
              element => `@${element.tagName}/${element.getAttribute('name')}`
          )
        : [`@${type}/${path.parse(filePath).name}`];
};

it.each(XML_PATHS)('parses %s', filePath => {
    expect(findElements(filePath, '*')).not.toEqual([]);
});

it('defines every resource that it names', () => {
    const gradleStrings = readText('android/app/build.gradle').match(
        /(?<=resValue "string", ")\w+/g
    );
    const definedIds = [
        ...listFiles(RESOURCE_DIRECTORY).flatMap(listResourceIds),
        ...gradleStrings.map(name => `@string/${name}`)
    ];

    // AppCompat defines the abc_ resources.
    const namedIds = XML_PATHS.map(readText)
        .join()
        .match(/@\w+\/(?!abc_)\w+/g);

    expect(namedIds.filter(id => !definedIds.includes(id))).toEqual([]);
});

it.each(['application', 'activity'])("defines the class of the manifest's %s", tagName => {
    const className = getName(findElements(MANIFEST_PATH, tagName)[0]).slice(1);

    expect(readText(`${SOURCE_DIRECTORY}/${className}.kt`)).toContain(`class ${className} `);
});

it('starts the component that index.js registers', () => {
    expect(readText(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(`String = "${appName}"`);
});

it('requests only foreground location, the camera and the network', () => {
    const permissions = findElements(MANIFEST_PATH, 'uses-permission').filter(
        element => element.getAttribute('tools:node') !== 'remove'
    );

    expect(permissions.map(getName)).toEqual([
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET'
    ]);
});

it('keeps or removes every permission that a dependency declares', () => {
    const listPermissions = filePath => findElements(filePath, 'uses-permission').map(getName);

    const mergedPermissions = Object.keys(dependencies)
        .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter(filePath => fs.existsSync(filePath))
        .flatMap(listPermissions);

    expect(listPermissions(MANIFEST_PATH)).toEqual(expect.arrayContaining(mergedPermissions));
});

it('opens greenpin:// links', () => {
    expect(findElements(MANIFEST_PATH, 'data')[0].getAttribute('android:scheme')).toBe('greenpin');
});

it('has the version of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
});
