import { setImmediate } from 'node:timers/promises';

import notifee, { EventType } from '@notifee/react-native';

import { observeNotificationTaps } from './observeNotificationTaps';

jest.mock('@notifee/react-native', () => ({
  EventType: { PRESS: 1, DELIVERED: 3 },
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

function buildEvent(type, fireAt = '2027-03-02T17:00:00.000Z') {
  return { type, detail: { notification: { id: 'n1', data: { recordId: 'r1', fireAt } } } };
}

async function launchApp(initialNotification = null) {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const subscribeToTaps = observeNotificationTaps();
  await setImmediate();

  const recordIds = [];
  return {
    recordIds,
    addListener: () => subscribeToTaps((recordId) => recordIds.push(recordId)),
    emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall[0],
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall[0],
  };
}

it('reports a tap in the foreground', async () => {
  const app = await launchApp();
  app.addListener();

  app.emitForegroundEvent(buildEvent(EventType.PRESS));

  expect(app.recordIds).toEqual(['r1']);
});

it('reports a tap in the background', async () => {
  const app = await launchApp();
  app.addListener();

  await app.emitBackgroundEvent(buildEvent(EventType.PRESS));

  expect(app.recordIds).toEqual(['r1']);
});

it('reports the launch tap only to the first subscription', async () => {
  const app = await launchApp(buildEvent(EventType.PRESS).detail);

  const removeListener = app.addListener();
  removeListener();
  app.addListener();

  expect(app.recordIds).toEqual(['r1']);
});

it('reports the launch tap once when it also arrives as an event', async () => {
  const app = await launchApp(buildEvent(EventType.PRESS).detail);
  app.addListener();

  app.emitForegroundEvent(buildEvent(EventType.PRESS));

  expect(app.recordIds).toEqual(['r1']);
});

it('reports a tap on a later notification of the same record', async () => {
  const app = await launchApp();
  app.addListener();

  app.emitForegroundEvent(buildEvent(EventType.PRESS, '2027-03-02T17:00:00.000Z'));
  app.emitForegroundEvent(buildEvent(EventType.PRESS, '2027-03-09T17:00:00.000Z'));

  expect(app.recordIds).toEqual(['r1', 'r1']);
});

it('ignores a delivery', async () => {
  const app = await launchApp();
  app.addListener();

  app.emitForegroundEvent(buildEvent(EventType.DELIVERED));

  expect(app.recordIds).toEqual([]);
});
