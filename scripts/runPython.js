/** Runs the server's Python in server/, with this script's arguments. */

const {spawn} = require('node:child_process');
const {findServerPython, SERVER_DIRECTORY} = require('./findServerPython');

const child = spawn(findServerPython(), process.argv.slice(2), {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, PYTHONUNBUFFERED: '1'},
    stdio: 'inherit'
});
for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => child.kill('SIGTERM'));
}
child.on('exit', exitCode => process.exit(exitCode ?? 1));
