const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = 'assets/images/notification-icon.png';
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Installs the small icon of the reminders. Notifee has no config plugin of its own. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      await cp(path.join(projectRoot, SOURCE_PATH), path.join(platformProjectRoot, DRAWABLE_PATH));
      return androidConfig;
    },
  ]);
};
