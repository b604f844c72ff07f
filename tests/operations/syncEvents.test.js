import { acknowledgeEvent } from '@operations/acknowledgeEvent';
import { syncEvents } from '@operations/syncEvents';
import { connectController } from '@tests/support/connectController';
import { interceptRequests } from '@tests/support/interceptRequests';

let runtime;
let deviceId;
let controller;

async function connectWithEvents(eventCount) {
  ({ runtime, deviceId, controller } = await connectController({ eventCount }));
}

const getLog = () => runtime.repositories.eventLogs.getRecord(deviceId);

/** Calls `action` when the controller has executed its `requestNumber`th request from now. */
function runAtRequest(requestNumber, action) {
  let requestCount = 0;
  interceptRequests(controller).setHandler(({ deliver }) => {
    const response = deliver();
    requestCount += 1;
    if (requestCount === requestNumber) action();
    return response;
  });
}

afterEach(() => runtime.disposeRuntime());

test('a backlog of several batches ends with the newest 2,000 events', async () => {
  await connectWithEvents(2_500);

  await syncEvents(runtime, deviceId);

  const { events } = getLog();
  expect([events.length, events[0].eventId, events.at(-1).eventId]).toEqual([2_000, 2_500, 501]);
});

test('a later sync resumes from the stored cursor', async () => {
  await connectWithEvents(1_000);
  await syncEvents(runtime, deviceId);
  controller.raiseEvent();
  controller.requestLog.length = 0;

  await syncEvents(runtime, deviceId);

  expect(controller.requestLog).toHaveLength(1);
  expect(getLog().events).toHaveLength(1_001);
});

test('a sync that finds no change writes nothing', async () => {
  await connectWithEvents(3);
  await syncEvents(runtime, deviceId);
  const setItem = jest.spyOn(runtime.services.storage, 'setItem');

  await syncEvents(runtime, deviceId);

  expect(setItem).not.toHaveBeenCalled();
});

test('the pages read before a connection loss are kept', async () => {
  await connectWithEvents(900);
  runAtRequest(3, () => controller.setMode('unreachable'));

  await expect(syncEvents(runtime, deviceId)).rejects.toMatchObject({ code: 'unreachable' });

  expect(getLog().events).toHaveLength(400);
});

test('a backlog stops after one batch when shouldContinue is false', async () => {
  await connectWithEvents(2_500);

  await syncEvents(runtime, deviceId, { shouldContinue: () => false });

  expect(getLog().events).toHaveLength(1_000);
});

test('a batch that another sync has overtaken is ignored', async () => {
  await connectWithEvents(3);
  await syncEvents(runtime, deviceId);
  const currentLog = getLog();
  const batch = { startCursor: null, logId: 'old', cursor: 'old', events: [] };

  await runtime.repositories.eventLogs.saveBatch(deviceId, batch);

  expect(getLog()).toBe(currentLog);
});

test('a sync in flight does not undo an acknowledgment', async () => {
  await connectWithEvents(0);
  const { eventId } = controller.raiseEvent();
  await syncEvents(runtime, deviceId);
  const [alarm] = getLog().events;
  // The first page holds the alarm cleared and unacknowledged; the next batch is never read.
  controller.clearEvent(eventId);
  for (let index = 0; index < 1_200; index += 1) controller.raiseEvent();
  let acknowledgment;
  runAtRequest(1, () => {
    acknowledgment = acknowledgeEvent(runtime, deviceId, alarm, 'ML');
  });

  await syncEvents(runtime, deviceId, { shouldContinue: () => false });
  await acknowledgment;

  expect(getLog().events.at(-1)).toMatchObject({ eventId, active: false, ackBy: 'ML' });
});
