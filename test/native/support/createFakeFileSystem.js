import path from 'node:path';

const CONTAINER = '/var/mobile/Green pin';

export const CACHE_URI = 'file:///var/mobile/Green%20pin/Library/Caches';
export const DIRECTORIES = {
    CachesDirectoryPath: `${CONTAINER}/Library/Caches`,
    DocumentDirectoryPath: `${CONTAINER}/Documents`,
    TemporaryDirectoryPath: `/private${CONTAINER}/tmp/`
};

/** react-native-fs's native module, with its iOS errors. contents maps a path to its data. */
export const createFakeFileSystem = () => {
    const contents = new Map();
    const directories = new Set();

    const requirePath = (paths, requiredPath) => {
        if (!paths.has(requiredPath)) {
            throw new Error(`ENOENT: ${requiredPath}`);
        }
    };

    return {
        contents,
        getConstants: () => DIRECTORIES,
        exists: async filePath => contents.has(filePath),
        mkdir: jest.fn(async directory => directories.add(directory)),
        writeFile: async (filePath, base64) => contents.set(filePath, base64),
        readDir: async directory => {
            requirePath(directories, directory);
            return [...contents.keys()]
                .filter(filePath => path.posix.dirname(filePath) === directory)
                .map(filePath => ({name: path.posix.basename(filePath)}));
        },
        copyFile: async (sourcePath, destinationPath) => {
            requirePath(contents, sourcePath);
            requirePath(directories, path.posix.dirname(destinationPath));
            if (contents.has(destinationPath)) {
                throw new Error(`EEXIST: ${destinationPath}`);
            }
            contents.set(destinationPath, contents.get(sourcePath));
        },
        unlink: async filePath => {
            requirePath(contents, filePath);
            contents.delete(filePath);
        }
    };
};
