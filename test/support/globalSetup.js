const { fork } = require('node:child_process');
const path = require('node:path');

/** Starts the real server on a temporary database, for every test file. */
module.exports = async function startTestServer() {
  const serverProcess = fork('test/main.ts', {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  const { apiUrl, devToolsUrl } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', code =>
      reject(new Error(`The test server exited with code ${code}`)),
    );
  });

  global.serverProcess = serverProcess;
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_DEV_TOOLS_URL = devToolsUrl;
};
