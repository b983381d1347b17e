const { once } = require('node:events');

module.exports = async function stopServerLauncher() {
  global.launcherProcess.kill();
  await once(global.launcherProcess, 'exit');
};
