const { once } = require('node:events');

module.exports = async function stopServerLauncher() {
  const { launcherProcess } = global;
  // Waiting for an exit that has already happened would end Jest with code 0, whatever the results.
  if (!launcherProcess.kill()) {
    throw new Error(`The server launcher exited early with code ${launcherProcess.exitCode}`);
  }
  await once(launcherProcess, 'exit');
};
