export function createFakeLinking({ onActivity }) {
  let systemSettingsOpenCount = 0;
  return {
    asyncMethods: {
      openSystemSettings() {
        systemSettingsOpenCount += 1;
        onActivity("Opened the system settings");
      },
    },
    members: { getSystemSettingsOpenCount: () => systemSettingsOpenCount },
  };
}
