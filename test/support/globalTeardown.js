const { once } = require('node:events');

module.exports = async function stopTestServer() {
  global.serverProcess.kill();
  await once(global.serverProcess, 'exit');
};
