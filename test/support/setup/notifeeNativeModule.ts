import { NativeModules } from 'react-native';

/** Only the native module is replaced, so Notifee's validation runs. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export function resetNotifeeNativeModule() {
  Object.assign(notifeeNativeModule, {
    cancelTriggerNotification: jest.fn(async () => undefined),
    cancelAllNotificationsWithIds: jest.fn(async () => undefined),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
    })),
    getTriggerNotifications: jest.fn(async () =>
      notifeeNativeModule.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
        notification,
        trigger,
      })),
    ),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(async () => undefined),
  });
}

resetNotifeeNativeModule();
NativeModules.NotifeeApiModule = notifeeNativeModule;
