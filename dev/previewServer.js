const { readFileSync } = require('node:fs');
const path = require('node:path');
const express = require('express');
const { createProxyMiddleware } = require('http-proxy-middleware');
const Metro = require('metro');

const { PREVIEW_PORT = 8080, PORT = 3000, DEV_TOOLS_PORT = 3001 } = process.env;

/** Makes Metro build the page's bundle before a browser requests it. */
async function requestBundle() {
  const html = readFileSync(path.join(__dirname, 'index.html'), 'utf8');
  const [bundlePath] = html.match(/\/dev\/main\.bundle[^"]+/);
  await fetch(`http://127.0.0.1:${PREVIEW_PORT}${bundlePath}`, { method: 'HEAD' });
}

async function startPreviewServer() {
  const metroConfig = await Metro.loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const metro = await Metro.createConnectMiddleware(metroConfig);

  const app = express();
  app.use('/api', createProxyMiddleware({ target: `http://127.0.0.1:${PORT}` }));
  app.use('/dev-tools', createProxyMiddleware({ target: `http://127.0.0.1:${DEV_TOOLS_PORT}` }));
  app.use('/fonts', express.static(path.join(__dirname, '../src/assets/fonts')));
  app.use('/tiles', express.static(path.join(__dirname, '../src/assets/map/tiles')));
  app.get([/\.(bundle|map)$/, /^\/assets\//], metro.middleware);
  app.get('/{*route}', (_req, res) => res.sendFile('index.html', { root: __dirname }));

  app.listen(PREVIEW_PORT, '127.0.0.1', error => {
    if (error) {
      throw error;
    }
    console.log(`Preview:   http://localhost:${PREVIEW_PORT}`);
    requestBundle().catch(console.error);
  });
}

startPreviewServer();
