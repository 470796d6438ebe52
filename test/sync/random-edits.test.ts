import * as fc from 'fast-check';

import { STAGES } from '@/src/lib/domain';

import { delayNextResponse, dropNextResponse, failRequests, reconnect } from './faults';
import {
  expectSynced,
  listStages,
  restartApp,
  startWithEntry,
  stopApps,
  type SyncApp,
} from './sync-app';

const BRAND_COUNT = 2;
const NEW_ENTRY = { note: '', dealValue: null, archiveReason: null, followUpCount: 0 };

const brandIndex = fc.nat(BRAND_COUNT - 1);
const stageChange = fc.record({ stage: fc.constantFrom(...STAGES) });
const changes = fc.oneof(
  { weight: 4, arbitrary: stageChange },
  fc.constant({}),
  fc.record({ note: fc.constantFrom('', 'First note', 'Second note') }),
  fc.record({ dealValue: fc.constantFrom(null, '10.00', '99.50') }),
  fc.record({ archiveReason: fc.constantFrom(null, 'declined', 'no_reply') }),
  fc.record({ followUpCount: fc.nat(2) }),
);
const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constant('update'), brandIndex, changes }) },
  fc.record({ type: fc.constantFrom('hold', 'undo'), brandIndex, changes: stageChange }),
  fc.record({ type: fc.constant('delete'), brandIndex }),
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart'), hasNetwork: fc.boolean() }) },
  { weight: 2, arbitrary: fc.constant({ type: 'recover' }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('disconnect', 'refetch', 'fail', 'drop', 'stall'),
    }),
  },
);

/** Returns the entry that the user expects after `changes`, with no queue and no server. */
function updateModel(entry, changes) {
  const stage = changes.stage ?? entry?.stages.at(-1) ?? 'saved';
  const stages = entry?.stages ?? [];
  return {
    ...(entry ?? NEW_ENTRY),
    ...changes,
    stage,
    stages: stages.at(-1) === stage ? stages : [...stages, stage],
  };
}

function summarizeEntries(entries) {
  return new Map(
    entries.map((entry) => {
      const { brand, stage, note, dealValue, archiveReason, followUpCount } = entry;
      const stages = listStages(entry);
      return [brand.id, { stage, note, dealValue, archiveReason, followUpCount, stages }];
    }),
  );
}

async function runEditStep(app: SyncApp, model, brand, { type, changes }) {
  if (type === 'delete') {
    await app.deleteEntry(brand);
    model.delete(brand.id);
    return;
  }
  const editId = await app.updateEntry(brand, changes, { isHeld: type !== 'update' });
  if (type === 'undo') await app.queue.removeEdit(editId);
  else model.set(brand.id, updateModel(model.get(brand.id), changes));
}

const FAULT_STEPS = {
  disconnect: (app: SyncApp) => app.phone.network.setHasNetwork(false),
  refetch: (app: SyncApp) => void app.refetchPipeline(),
  fail: (app: SyncApp) => failRequests(app, 'PUT', 500, 'internal_error'),
  drop: (app: SyncApp) => dropNextResponse(app, 'PUT'),
  stall: (app: SyncApp) => delayNextResponse(app, 'PUT'),
  recover(app: SyncApp) {
    app.phone.network.setInterceptor(null);
    reconnect(app);
  },
};

async function runSteps(steps) {
  const { creator, brand, otherBrands, ...started } = await startWithEntry();
  const brands = [brand, ...otherBrands];
  const model = new Map([[brand.id, updateModel(undefined, {})]]);
  let { app } = started;

  for (const [step, isFollowedByRoundTrip] of steps) {
    if (step.type === 'restart') app = await restartApp(app, step);
    else if (step.type in FAULT_STEPS) FAULT_STEPS[step.type](app);
    else await runEditStep(app, model, brands[step.brandIndex], step);
    // The duration of a request lets the worker advance before the next step.
    if (isFollowedByRoundTrip) await creator.listEntries();
    expect(summarizeEntries(app.getEntries())).toEqual(model);
  }

  // The restart releases held edits and ends any stalled request.
  app = await restartApp(app);
  expect(summarizeEntries(await expectSynced(app, creator))).toEqual(model);
  expect(app.getRefusedEdits()).toEqual([]);
}

test('after random edits, faults and kills, phone and server hold what the user did', async () => {
  const steps = fc.array(fc.tuple(step, fc.boolean()), { minLength: 20, maxLength: 30 });

  await fc.assert(fc.asyncProperty(steps, runSteps).afterEach(stopApps), {
    seed: 1,
    numRuns: 6,
    // Requests interleave differently in each run, so shrinking is unreliable.
    endOnFailure: true,
  });
});
