const NOTIFICATION = {
  id: 'n1',
  recordId: 'r1',
  title: 'Tom & <Jerry>',
  body: 'A record expires in 30 days',
  fireAt: '2027-03-02T17:00:00.000Z',
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
});

/** Loads Notifee's own JavaScript, validators included, over a mock of its native module. */
function launchApp(platform) {
  const nativeModule = {
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 0 })),
    getTriggerNotifications: async () => {
      const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
      return [{ notification, trigger }];
    },
    isChannelBlocked: jest.fn(async () => false),
    requestPermission: async () => ({ authorizationStatus: 0 }),
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask: jest.fn() },
    NativeEventEmitter: jest.fn(() => ({ addListener: jest.fn() })),
    NativeModules: { NotifeeApiModule: nativeModule },
    Platform: platform,
  }));

  const settings = new Map();
  const { createNotificationScheduler } = jest.requireActual('./createNotificationScheduler');
  const scheduler = createNotificationScheduler({
    getItem: async (key) => settings.get(key) ?? null,
    setItem: async (key, value) => settings.set(key, value),
  });
  return { nativeModule, scheduler };
}

const IOS = { OS: 'ios', Version: '26.0' };
const ANDROID = { OS: 'android', Version: 33 };

it.each([IOS, ANDROID])('lists the notification that it scheduled on $OS', async (platform) => {
  const { scheduler } = launchApp(platform);

  await scheduler.scheduleNotification(NOTIFICATION);

  expect(await scheduler.listPendingNotifications()).toEqual([NOTIFICATION]);
});

it('rejects a fireAt in the past', async () => {
  const { scheduler } = launchApp(IOS);

  await expect(
    scheduler.scheduleNotification({ ...NOTIFICATION, fireAt: '2027-01-01T17:00:00.000Z' }),
  ).rejects.toThrow('must be in the future');
});

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps the iOS authorizationStatus %i to %s', async (authorizationStatus, expectedPermission) => {
  const { nativeModule, scheduler } = launchApp(IOS);
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

describe('on Android', () => {
  async function scheduleOnAndroid() {
    const { nativeModule, scheduler } = launchApp(ANDROID);
    await scheduler.scheduleNotification(NOTIFICATION);
    const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    return { nativeModule, scheduler, notification, trigger };
  }

  it('sets the lock screen visibility to VISIBILITY_PRIVATE', async () => {
    const { notification } = await scheduleOnAndroid();

    expect(notification.android.visibility).toBe(0);
  });

  it('launches the app on a tap', async () => {
    const { notification } = await scheduleOnAndroid();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  it('escapes HTML in the title', async () => {
    const { notification } = await scheduleOnAndroid();

    expect(notification.title).toBe('Tom &amp; &lt;Jerry&gt;');
  });

  it('uses the inexact alarm type SET_AND_ALLOW_WHILE_IDLE', async () => {
    const { trigger } = await scheduleOnAndroid();

    expect(trigger.alarmManager).toEqual({ type: 1 });
  });

  it('restores each alarm only on the first listing', async () => {
    const { nativeModule, scheduler } = await scheduleOnAndroid();

    await scheduler.listPendingNotifications();
    await scheduler.listPendingNotifications();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  it('reports undetermined before the first prompt', async () => {
    const { scheduler } = launchApp(ANDROID);

    expect(await scheduler.getPermission()).toBe('undetermined');
  });

  it('reports denied after a refused prompt', async () => {
    const { scheduler } = launchApp(ANDROID);

    expect(await scheduler.requestPermission()).toBe('denied');
  });

  it('reports denied on an API level that has no prompt', async () => {
    const { scheduler } = launchApp({ OS: 'android', Version: 32 });

    expect(await scheduler.getPermission()).toBe('denied');
  });

  it('reports denied when the channel is blocked', async () => {
    const { nativeModule, scheduler } = launchApp(ANDROID);
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await scheduler.getPermission()).toBe('denied');
  });
});
