import { addLocalDays } from '@meal-logging/domain';
import { formatRecordKey } from '@meal-logging/domain/sync';
import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { listRecords } from '../../apps/server/src/modules/sync/read-records.ts';
import { createTestUser } from '../../apps/server/test/test-user.ts';
import { SyncOracle } from './support/sync-oracle.ts';
import { startSyncServer, TestDevice } from './support/test-device.ts';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 12);
/** More than one page. */
const BULK_RECORD_COUNT = 205;

const server = await startSyncServer();
afterAll(() => server.close());

const deviceIndexArbitrary = fc.integer({ min: 0, max: 2 });
const editArbitrary = fc.record({
  mealId: fc.integer({ min: 0, max: 2 }).map((index) => `00000000-0000-4000-8000-00000000000${index}`),
  isDeletion: fc.constantFrom(false, false, true),
});
const faultArbitrary = fc.record({
  network: fc.constantFrom('delivered', 'delivered', 'dropped', 'delayed', 'duplicated', 'responseLost'),
  editInFlight: fc.option(editArbitrary, { freq: 2 }),
  crashAfterStatementCount: fc.oneof({ weight: 3, arbitrary: fc.constant(Infinity) }, fc.nat(10)),
});
const commandArbitrary = fc.tuple(
  deviceIndexArbitrary,
  fc.oneof(
    { weight: 12, arbitrary: fc.tuple(fc.constant('editMeal'), editArbitrary) },
    {
      weight: 16,
      arbitrary: fc.tuple(fc.constant('syncDevice'), fc.array(faultArbitrary, { maxLength: 3 })),
    },
    { weight: 4, arbitrary: fc.tuple(fc.constant('deliverDelayedRequest'), fc.nat()) },
    { weight: 1, arbitrary: fc.tuple(fc.constant('writeBulk')) },
  ),
);

class Simulation {
  oracle = new SyncOracle();
  delayedRequests = [];
  serverState = new Map();
  revision = 0;

  constructor(user, devices) {
    this.user = user;
    this.devices = devices;
  }

  async editMeal(deviceIndex, { mealId, isDeletion }) {
    const { meals, records } = this.devices[deviceIndex].repositories;
    const hasLiveCopy = (await records.find('meal', mealId)) !== null;
    const foods = [createTestFood({ name: `Revision ${++this.revision}` })];
    const meal = isDeletion && hasLiveCopy ? null : createTestMeal({ id: mealId, foods });
    await (meal ? meals.save(meal) : meals.remove(mealId));
    this.oracle.recordWrite(deviceIndex, `meal/${mealId}`, meal, hasLiveCopy);
  }

  async writeBulk(deviceIndex) {
    const weightKg = 50 + ++this.revision;
    const weights = Array.from({ length: BULK_RECORD_COUNT }, (_, index) => ({
      localDate: addLocalDays('2025-01-01', index),
      weightKg,
    }));
    await this.devices[deviceIndex].repositories.records.putAll('weight', weights);
    for (const weight of weights)
      this.oracle.recordWrite(deviceIndex, `weight/${weight.localDate}`, weight, true);
  }

  async deliverRequest(deviceIndex, url, init) {
    const response = await fetch(url, { ...init, signal: null });
    expect(response.status).toBe(200);
    const { rows } = await server.database.$client.query(
      'select type, id, data, version from records where user_id = $1',
      [this.user.id],
    );
    const previousState = this.serverState;
    this.serverState = new Map(rows.map((row) => [formatRecordKey(row), row]));
    this.oracle.checkRequest(deviceIndex, JSON.parse(init.body).mutations, previousState, this.serverState);
    return new Response(await response.text());
  }

  async deliverDelayedRequest(_deviceIndex, requestIndex) {
    await this.delayedRequests.splice(requestIndex % this.delayedRequests.length, 1)[0]?.();
  }

  /** Each fault applies to one request, in order. */
  async syncDevice(deviceIndex, faults) {
    const device = this.devices[deviceIndex];
    const deliveries = [];
    let requestIndex = 0;
    device.fetchResponse = async (url, init) => {
      const { network, editInFlight, crashAfterStatementCount = Infinity } = faults[requestIndex++] ?? {};
      const sendRequest = () => this.deliverRequest(deviceIndex, url, init);
      if (['delayed', 'duplicated'].includes(network)) this.delayedRequests.push(sendRequest);
      if (!['dropped', 'delayed'].includes(network)) deliveries.push(sendRequest());
      const response = await deliveries.at(-1);
      device.remainingStatementCount = Infinity;
      if (editInFlight) await this.editMeal(deviceIndex, editInFlight);
      device.remainingStatementCount = crashAfterStatementCount;
      if (['dropped', 'delayed', 'responseLost'].includes(network)) throw new TypeError(`Fault: ${network}`);
      return response;
    };
    const reportSuccess = this.oracle.startSync(deviceIndex);
    const errorCode = await device.sync();
    // The client treats a failed assertion of the oracle as a network error, so it is raised again here.
    await Promise.all(deliveries);
    if (errorCode === null) reportSuccess();
    if (device.remainingStatementCount !== Infinity) await device.restart();
    return errorCode;
  }

  async checkConvergence() {
    for (const deviceIndex of [0, 1, 2, 0, 1]) expect(await this.syncDevice(deviceIndex, [])).toBeNull();
    for (const sendRequest of this.delayedRequests) await sendRequest();
    this.oracle.checkDelivery();
    for (const type of ['meal', 'weight']) {
      const serializeRecords = (values) => values.map((value) => JSON.stringify(value)).sort();
      const expectedRecords = serializeRecords(await listRecords(server.database, this.user.id, type));
      for (const { repositories } of this.devices) {
        expect(serializeRecords(await repositories.records.list(type))).toEqual(expectedRecords);
        expect(await repositories.backup.countUnsyncedData()).toMatchObject({ meals: 0, otherRecords: 0 });
      }
    }
  }
}

it(
  'three devices converge with no lost or duplicated record, under network faults, edits in flight and crashes',
  async () => {
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 50, maxLength: 50 }),
      async (commands) => {
        const user = await createTestUser(server);
        const simulation = new Simulation(
          user,
          await Promise.all([0, 1, 2].map(() => TestDevice.create(server, user))),
        );
        for (const [deviceIndex, [methodName, argument]] of commands)
          await simulation[methodName](deviceIndex, argument);
        await simulation.checkConvergence();
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
  },
  RUN_COUNT * 20_000,
);
