const CALL_URL_PATTERN = /^tel:(\+?\d+)$/;
const SMS_URL_PATTERNS = {
  android: /^sms:(\+?\d+)\?body=([\w%.!~*'()-]*)$/,
  ios: /^sms:(\+?\d+)&body=([\w%.!~*'()-]*)$/,
};

/** Accepts only the `tel:` and `sms:` URLs that `platform` reads correctly. */
export function createFakeLinking({ platform, onActivity }) {
  const openedUrls = [];
  let systemSettingsOpenCount = 0;
  return {
    asyncMethods: {
      openUrl(url) {
        const call = url.match(CALL_URL_PATTERN);
        const sms = url.match(SMS_URL_PATTERNS[platform]);
        if (!call && !sms) {
          throw new Error(`url must be a tel: or sms: URL for ${platform}, received "${url}"`);
        }
        openedUrls.push(url);
        onActivity(call ? `Call to ${call[1]}` : `SMS to ${sms[1]}: ${decodeURIComponent(sms[2])}`);
      },
      openSystemSettings() {
        systemSettingsOpenCount += 1;
        onActivity("Opened the system settings");
      },
    },
    members: {
      platform,
      getOpenedUrls: () => openedUrls,
      getSystemSettingsOpenCount: () => systemSettingsOpenCount,
    },
  };
}
