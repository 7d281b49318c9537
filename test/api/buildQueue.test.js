import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createBuildQueue } from '@milepost/server/cityLists/buildQueue';

/** Starts a build of `listKey` that runs until the returned function is called. */
async function startBlockedBuild(enqueueBuild, listKey) {
  let finishBuild;
  enqueueBuild(listKey, () => new Promise((resolve) => (finishBuild = resolve)));
  await waitForNextTurn();
  return finishBuild;
}

test('a build waits for the one in progress', async () => {
  const enqueueBuild = createBuildQueue();
  const finishBuild = await startBlockedBuild(enqueueBuild, 'shops');
  const buildOffers = mock.fn(() => 'offer list');

  const result = enqueueBuild('offers', buildOffers);
  await waitForNextTurn();
  assert.equal(buildOffers.mock.callCount(), 0);

  finishBuild();
  assert.equal(await result, 'offer list');
});

test('calls for one list share a build that has not started', async () => {
  const enqueueBuild = createBuildQueue();
  const finishBuild = await startBlockedBuild(enqueueBuild, 'shops');
  const buildOffers = mock.fn(() => 'offer list');

  const results = [enqueueBuild('offers', buildOffers), enqueueBuild('offers', buildOffers)];
  finishBuild();

  assert.deepEqual(await Promise.all(results), ['offer list', 'offer list']);
  assert.equal(buildOffers.mock.callCount(), 1);
});

test('a build in progress is not shared, because its rows can predate the call', async () => {
  const enqueueBuild = createBuildQueue();
  const finishBuild = await startBlockedBuild(enqueueBuild, 'offers');

  const result = enqueueBuild('offers', () => 'new rows');
  finishBuild('old rows');

  assert.equal(await result, 'new rows');
});

test('a failed build does not affect the next one', async () => {
  const enqueueBuild = createBuildQueue();

  await assert.rejects(enqueueBuild('offers', () => Promise.reject(new Error('Query failed'))));

  assert.equal(await enqueueBuild('offers', () => 'offer list'), 'offer list');
});
