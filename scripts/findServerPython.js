const {spawnSync} = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');

/** Returns the Python executable of the server's environment, or exits with a one-line remedy. */
const findServerPython = () => {
    const options = {cwd: SERVER_DIRECTORY, encoding: 'utf8'};
    const executable = spawnSync('poetry', ['env', 'info', '--executable'], options).stdout?.trim();
    const probe = 'import importlib.metadata; importlib.metadata.version("greenpin")';
    if (!executable || spawnSync(executable, ['-c', probe], options).status !== 0) {
        console.error('The server\'s packages are missing: run "poetry -C server install"');
        process.exit(1);
    }
    return executable;
};

module.exports = {findServerPython, SERVER_DIRECTORY};
