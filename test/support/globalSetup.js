const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async function startServerLauncher() {
  const launcherProcess = fork('test/serverLauncher.ts', {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });

  process.env.TEST_LAUNCHER_URL = await new Promise((resolve, reject) => {
    launcherProcess.once('message', resolve);
    launcherProcess.once('exit', code =>
      reject(new Error(`The server launcher exited with code ${code}`)),
    );
  });
  global.launcherProcess = launcherProcess;
};
