import { describe, expect, it, vi } from 'vitest';
import { sendRequest } from './support/sendRequest';
import {
  baseUrl,
  dependencies,
  logLines,
  requestAs,
  sentMails,
  waitForJobs,
} from './support/testServer';
import { connectSocket } from './support/testSocket';
import {
  createScenario,
  EVENT_PAYLOADS,
  ROUTE_REQUESTS,
  VIEWER_POSITION,
} from './support/validRequests';

// VIEWER_POSITION to about 10 m, so that a rounded copy matches too.
const VIEWER_COORDINATES = /41\.9091|87\.6785/g;

/** Resolves with the session tokens of the requests. */
async function callEveryRouteAndEvent() {
  // A job that fails keeps its payload in the queue, and logs its error.
  const { send } = dependencies.pushGateway;
  vi.spyOn(dependencies.pushGateway, 'send').mockImplementation(
    async (...args) => {
      await send(...args);
      throw new Error('The job failed after its delivery');
    }
  );
  const tokens = [];

  for (const [route, createRequest] of Object.entries(ROUTE_REQUESTS)) {
    const scenario = await createScenario();
    const request = createRequest(scenario);
    const response = await sendRequest(scenario.user, route, request);
    expect(response.status, route).toBeLessThan(400);
    tokens.push(scenario.user.token);
  }
  for (const [eventName, createPayload] of Object.entries(EVENT_PAYLOADS)) {
    const scenario = await createScenario();
    const { socket } = await connectSocket(baseUrl, { user: scenario.user });
    const payload = createPayload(scenario);
    expect(await socket.emitWithAck(eventName, payload)).toHaveProperty('data');
    tokens.push(scenario.user.token);
  }
  await waitForJobs();
  return tokens;
}

/** Serializes every column except timestamps, whose seconds can match VIEWER_COORDINATES. */
async function dumpTables() {
  const { rows: columns } = await dependencies.pool.query(`
    select format(
      case udt_name
        when 'geography' then 'select st_astext(%I) from %I.%I'
        else 'select %I::text from %I.%I'
      end,
      column_name, table_schema, table_name
    ) as query
    from information_schema.columns
    where table_schema in ('public', 'graphile_worker')
      and table_name <> 'spatial_ref_sys'
      and udt_name <> 'timestamptz'
  `);
  const results = await dependencies.pool.query(
    columns.map(column => column.query).join(';')
  );
  return JSON.stringify(results.map(result => result.rows));
}

function readLogWithoutNumbers() {
  return logLines.join('').replace(/"(time|pid)":\d+/g, '');
}

describe('calling every route and socket event', () => {
  it('stores no viewer position or token in any table', async () => {
    const tokens = await callEveryRouteAndEvent();

    const tables = await dumpTables();
    expect(tables).toContain('POINT(-87.677 41.908)');
    expect(tables.match(VIEWER_COORDINATES)).toBeNull();
    expect(tokens.filter(token => tables.includes(token))).toEqual([]);
  });

  it('logs no viewer position or secret', async () => {
    const tokens = await callEveryRouteAndEvent();

    const log = readLogWithoutNumbers();
    const secrets = [
      ...tokens,
      ...sentMails.flatMap(mail => [mail.recipient, mail.code]),
    ];
    expect(log).toContain('"route":"/feed"');
    expect(log.match(VIEWER_COORDINATES)).toBeNull();
    expect(log.match(/[?&]\w+=/g)).toBeNull();
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });
});

describe('the log', () => {
  it('omits the path of an unknown route', async () => {
    await requestAs().get('/feed&lat=41.9091234').expect(404);

    expect(logLines.join('')).toContain('"status":404');
    expect(logLines.join('').match(VIEWER_COORDINATES)).toBeNull();
  });

  it('omits a parameter value that PostgreSQL rejected', async () => {
    vi.spyOn(dependencies.gazetteer, 'reverseGeocode').mockImplementation(
      ({ lat }) => dependencies.pool.query('select $1::integer', [lat])
    );

    await requestAs().get('/geocode').query(VIEWER_POSITION).expect(500);

    expect(logLines.join('')).toContain('"code":"22P02"');
    expect(logLines.join('').match(VIEWER_COORDINATES)).toBeNull();
  });
});
