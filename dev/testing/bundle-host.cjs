// Serves the bundle beside it as Cloud Functions would, and tells what it has loaded.
const { dirname } = require('node:path');
const functions = require('./index.js');

const sdkFolder = dirname(require.resolve('firebase-functions'));
const express = require(require.resolve('express', { paths: [sdkFolder] }));
const endpoints = Object.entries(functions).map(([name, { __endpoint }]) => ({
  name,
  ...__endpoint,
}));

function loadedPackages() {
  const names = Object.keys(require.cache).flatMap(
    (path) => path.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? [],
  );
  return [...new Set(names)];
}

const server = express()
  .get('/endpoints', (_request, response) => response.json(endpoints))
  .get('/loaded', (_request, response) => response.json(loadedPackages()))
  .use('/:name', express.json(), (request, response) =>
    functions[request.params.name](request, response),
  )
  .listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${server.address().port}`));

process.on('disconnect', () => process.exit());
