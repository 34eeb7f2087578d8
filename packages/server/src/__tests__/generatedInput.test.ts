import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createApp } from '../createApp';
import { CLIENT_EVENT_HANDLERS } from '../realtime/clientEventHandlers';
import { createDatabaseGazetteer } from '../services/places/gazetteer';
import {
  anyValue,
  applyChanges,
  createChangesArbitrary,
} from './support/inputArbitraries';
import { sendRequest } from './support/sendRequest';
import { baseUrl, dependencies, logLines } from './support/testServer';
import { connectSocket } from './support/testSocket';
import {
  createScenario,
  EVENT_PAYLOADS,
  ROUTE_REQUESTS,
} from './support/validRequests';

const ANY_VALUE_RUNS = { seed: 20_260_615, numRuns: 10, endOnFailure: true };
const CHANGE_RUNS = { ...ANY_VALUE_RUNS, numRuns: 50 };

function listKnownIds({ user, neighbor, ownPost, post, question, photo }) {
  return [user, neighbor, ownPost, post, question, photo].map(row => row.id);
}

function getErrorLog() {
  return logLines.filter(line => line.includes('"err"')).join('');
}

beforeEach(() => {
  // Disables rate limits and uses the database gazetteer, so that input reaches every
  // query.
  vi.spyOn(dependencies.rateLimiter, 'consume').mockResolvedValue();
  const gazetteer = createDatabaseGazetteer(dependencies.database);
  for (const [name, method] of Object.entries(gazetteer))
    vi.spyOn(dependencies.gazetteer, name).mockImplementation(method);
});

describe('the valid requests', () => {
  it('cover every route', () => {
    const routes = createApp(dependencies)
      .router.stack.flatMap(layer => layer.handle.stack ?? [layer])
      .flatMap(({ route }) =>
        Object.keys(route?.methods ?? {}).map(
          method => `${method.toUpperCase()} ${route.path}`
        )
      );

    expect(Object.keys(ROUTE_REQUESTS).sort()).toEqual(routes.sort());
  });

  it('cover every socket event', () => {
    expect(Object.keys(EVENT_PAYLOADS)).toEqual(
      Object.keys(CLIENT_EVENT_HANDLERS)
    );
  });
});

describe('arbitrary and mutated input', () => {
  it.each(Object.entries(ROUTE_REQUESTS))(
    'causes no 5xx response from %s',
    async (route, createRequest) => {
      const scenario = await createScenario();
      const validRequest = createRequest(scenario);
      async function checkRequest(request) {
        const response = await sendRequest(scenario.user, route, request);
        expect(response.status, getErrorLog()).toBeLessThan(500);
      }

      await fc.assert(
        fc.asyncProperty(anyValue, fc.object(), (body, query) =>
          checkRequest({ params: validRequest.params, body, query })
        ),
        ANY_VALUE_RUNS
      );
      await fc.assert(
        fc.asyncProperty(
          createChangesArbitrary(validRequest, listKnownIds(scenario)),
          changes =>
            checkRequest(applyChanges(createRequest(scenario), changes))
        ),
        CHANGE_RUNS
      );
    }
  );

  it.each(Object.entries(EVENT_PAYLOADS))(
    'causes no server error from %s',
    async (eventName, createPayload) => {
      const scenario = await createScenario();
      const { socket } = await connectSocket(baseUrl, { user: scenario.user });
      async function checkPayload(payload) {
        const { error } = await socket.emitWithAck(eventName, payload);
        expect(error?.code, getErrorLog()).not.toBeOneOf([
          'internal_error',
          'service_unavailable',
        ]);
      }

      await fc.assert(
        fc.asyncProperty(fc.oneof(anyValue, fc.uint8Array()), checkPayload),
        ANY_VALUE_RUNS
      );
      await fc.assert(
        fc.asyncProperty(
          createChangesArbitrary(
            createPayload(scenario),
            listKnownIds(scenario)
          ),
          changes =>
            checkPayload(applyChanges(createPayload(scenario), changes))
        ),
        CHANGE_RUNS
      );
    }
  );
});
