import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { onlineManager } from '@tanstack/react-query';
import axios from 'axios/dist/node/axios.cjs';
import express from 'express';

import { apiClient } from '../../src/api/client';

import { findContractViolations } from './contract';
import { createFaultInjector } from './faults';
import { HttpError } from './http';
import { createState, createStateHelpers } from './state';

const ROUTES_DIRECTORY = path.join(__dirname, 'routes');
const routeModules = readdirSync(ROUTES_DIRECTORY).map((fileName) =>
  require(path.join(ROUTES_DIRECTORY, fileName)),
);

function createApp({ state, requests, violations, injectFault }) {
  const app = express();
  app.set('etag', false);
  app.use(express.json());

  app.use((request, response, next) => {
    const { method, query, body } = request;
    requests.push({ method, path: request.path, query: { ...query }, body });

    const sendJson = response.json.bind(response);
    response.json = (responseBody) => {
      response.locals.body = JSON.parse(JSON.stringify(responseBody));
      return sendJson(responseBody);
    };
    response.on('finish', () => {
      // An injected or unrouted error has no route to check.
      if (!request.route) return;
      const route = request.route.path;
      const exchange = { method, route, requestBody: body, status: response.statusCode };
      for (const error of findContractViolations({
        ...exchange,
        responseBody: response.locals.body,
      })) {
        violations.add(`${method} ${route} ${response.statusCode}: ${error}`);
      }
    });
    next();
  });

  app.use(injectFault);

  app.use((request, response, next) => {
    const token = request.get('Authorization')?.replace('Bearer ', '');
    request.token = token;
    request.user = state.users.find(({ id }) => id === state.userIdsByToken.get(token));
    next(token && !request.user ? new HttpError(401, 'unauthorized') : undefined);
  });

  for (const { registerRoutes } of routeModules) registerRoutes(app, state);

  app.use((request, response, next) => next(new HttpError(404, 'not_found')));
  app.use((error, request, response, next) => {
    if (error instanceof HttpError) return response.status(error.status).json(error.body);
    violations.add(`${request.method} ${request.path} threw ${error.stack}`);
    return next(error);
  });
  return app;
}

/**
 * Starts the in-memory API on a free loopback port. It stores and returns records, and leaves the
 * real server's rules to the real server's tests. `close()` rejects if a response, or an accepted
 * request body, departed from server/openapi.json.
 */
export async function startTestServer() {
  // React Native's XMLHttpRequest is a mock under Jest.
  Object.assign(apiClient.defaults, { adapter: axios.getAdapter('http'), proxy: false });

  const state = createState();
  const requests = [];
  const violations = new Set();
  const { injectFault, ...faults } = createFaultInjector();
  const server = createApp({ state, requests, violations, injectFault }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    state,
    requests,
    ...createStateHelpers(state),
    ...faults,

    /** Makes the server unreachable and tells the app that the device is offline, or the reverse. */
    setAirplaneMode(isEnabled) {
      faults.setReachable(!isEnabled);
      onlineManager.setOnline(!isEnabled);
    },

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      onlineManager.setOnline(true);
      if (violations.size > 0) {
        throw new Error(`The test server broke the API contract:\n${[...violations].join('\n')}`);
      }
    },
  };
}
