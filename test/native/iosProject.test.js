import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {LANGUAGE_NAMES} from '../../utils/languages';
import {findElements, listFiles, readText} from './support/projectFiles';

const PROJECT_PATH = 'ios/Greenpin.xcodeproj/project.pbxproj';
const ASSET_CATALOG = 'ios/Greenpin/Images.xcassets';

const {objects} = xcode.project(PROJECT_PATH).parseSync().hash.project;
const info = plist.parse(readText('ios/Greenpin/Info.plist'));

// The parser stores each object's comment beside it, as a string.
const listObjects = type => Object.values(objects[type]).filter(value => value.isa);

const listFileNames = (directory, suffix) =>
    listFiles(directory, suffix).map(filePath => path.basename(filePath));

const listPhaseFileNames = type =>
    listObjects(type)[0].files.map(({value}) => objects.PBXBuildFile[value].fileRef_comment);

describe('the Xcode project', () => {
    it('defines every object that it or its scheme names', () => {
        const definedIds = Object.values(objects).flatMap(Object.keys);

        const namedIds = [
            PROJECT_PATH,
            ...listFiles('ios/Greenpin.xcodeproj', '.xcscheme')
        ].flatMap(filePath => readText(filePath).match(/\b[\dA-F]{24}\b/g));

        expect(namedIds.filter(id => !definedIds.includes(id))).toEqual([]);
    });

    it('names only files that exist or that "pod install" writes', () => {
        const filePaths = listObjects('PBXFileReference')
            .filter(({sourceTree}) => sourceTree === '"<group>"')
            .map(reference => path.join('ios', reference.path.replaceAll('"', '')))
            .filter(filePath => !filePath.includes('Target Support Files'));

        expect(filePaths).toContain('ios/Greenpin/Info.plist');
        expect(filePaths.filter(filePath => !fs.existsSync(filePath))).toEqual([]);
    });

    it('compiles every source file', () => {
        const sourceNames = ['.m', '.swift'].flatMap(suffix =>
            listFileNames('ios/Greenpin', suffix)
        );

        expect(listPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(sourceNames.sort());
    });

    it.each([...listFileNames('assets/fonts'), 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
        'copies %s into the app',
        fileName => {
            expect(listPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
        }
    );

    it('has the version of package.json in both configurations', () => {
        const versions = listObjects('XCBuildConfiguration').map(
            ({buildSettings}) => buildSettings.MARKETING_VERSION
        );

        expect(versions.filter(Boolean)).toEqual([version, version]);
    });
});

describe('Info.plist', () => {
    const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

    it('describes only the camera, foreground location and the photo library', () => {
        expect(usageKeys).toEqual([
            'NSCameraUsageDescription',
            'NSLocationWhenInUseUsageDescription',
            'NSPhotoLibraryUsageDescription'
        ]);
    });

    it.each(Object.keys(LANGUAGE_NAMES))('has every usage description in %s', language => {
        const strings = readText(`ios/Greenpin/${language}.lproj/InfoPlist.strings`);

        expect(strings.match(/(?<=^")\w+(?=" = "[^"]+";$)/gm)).toEqual(usageKeys);
    });

    it('registers every text and icon font', () => {
        const fontNames = ['assets/fonts', 'node_modules/@react-native-vector-icons'].flatMap(
            directory => listFileNames(directory, '.ttf')
        );

        expect(info.UIAppFonts).toEqual(fontNames.sort());
    });

    it('opens greenpin:// links', () => {
        expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('greenpin');
    });
});

it('starts the component that index.js registers', () => {
    expect(readText('ios/Greenpin/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

it('declares no tracking in the privacy manifest', () => {
    expect(plist.parse(readText('ios/Greenpin/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(
        false
    );
});

it('has an image set for each image of the launch screen', () => {
    const imageSets = findElements('ios/Greenpin/LaunchScreen.storyboard', 'imageView').map(
        element => `${element.getAttribute('image')}.imageset`
    );

    expect(fs.readdirSync(ASSET_CATALOG).filter(name => name.endsWith('.imageset'))).toEqual(
        imageSets
    );
});

it('has exactly the images that the asset catalog names', () => {
    const namedPaths = listFiles(ASSET_CATALOG, 'set/Contents.json').flatMap(filePath =>
        JSON.parse(readText(filePath)).images.map(({filename}) =>
            path.join(path.dirname(filePath), filename)
        )
    );

    expect(listFiles(ASSET_CATALOG, '.png').sort()).toEqual(namedPaths.sort());
});
