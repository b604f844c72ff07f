import { setExceptions } from '@domain/scheduleContent';
import { readSchedule, writeScheduleDraft } from '@operations/syncSchedule';
import { DeviceLinkError } from '@services/deviceLink';
import { connectController } from '@tests/support/connectController';

let runtime;
let deviceId;
let controller;

const getChannel = () => runtime.repositories.schedules.getChannel(deviceId, 1);

beforeEach(async () => {
  ({ runtime, deviceId, controller } = await connectController());
  await readSchedule(runtime, deviceId);
  await runtime.repositories.schedules.editDraft(deviceId, 1, (content) =>
    setExceptions(content, ['2027-03-29'], 'off'),
  );
});

afterEach(() => runtime.disposeRuntime());

test('a read that finds no change writes nothing', async () => {
  const setItem = jest.spyOn(runtime.services.storage, 'setItem');

  await readSchedule(runtime, deviceId);

  expect(setItem).not.toHaveBeenCalled();
});

test('a read in flight does not undo a write', async () => {
  await Promise.all([
    readSchedule(runtime, deviceId),
    writeScheduleDraft(runtime, deviceId, getChannel()),
  ]);

  expect(getChannel()).toEqual({ ...controller.getSchedule(1), draft: null });
});

test('a confirmed write ends the draft even when the phone cannot store that', async () => {
  jest.spyOn(runtime.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await writeScheduleDraft(runtime, deviceId, getChannel());

  expect(getChannel().draft).toBeNull();
});

test('a conflict without a newer revision is an error, so that no caller retries forever', async () => {
  jest
    .spyOn(runtime.sessions.getSession(deviceId), 'sendRequest')
    .mockRejectedValueOnce(new DeviceLinkError('conflict', 'revisionConflict'));

  await expect(writeScheduleDraft(runtime, deviceId, getChannel())).rejects.toMatchObject({
    code: 'conflict',
  });
});
