import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { startHttpServer } from '../../src/common/httpServer.js';
import { createMessageClasses } from '../../src/common/messageClasses.js';

it('creates the request and the response with the prototypes that Express assigns', async () => {
  const app = express();
  const comparePrototypes = (req, res) =>
    res.end(
      JSON.stringify([
        Object.getPrototypeOf(req) === app.request,
        Object.getPrototypeOf(res) === app.response,
      ]),
    );
  const server = await startHttpServer(
    comparePrototypes,
    '127.0.0.1',
    0,
    createMessageClasses(app),
  );
  onTestFinished(server.stop);

  const response = await fetch(`http://127.0.0.1:${server.port}`);

  expect(await response.json()).toEqual([true, true]);
});
