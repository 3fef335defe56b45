/**
 * Reduces an Expo permission response to "granted", "limited", "undetermined", "denied" (the app
 * may ask again) or "blocked" (only the system settings can grant it).
 */
export function getPermissionStatus({ status, canAskAgain, accessPrivileges }) {
  if (status === "granted") {
    return accessPrivileges === "limited" ? "limited" : "granted";
  }
  return canAskAgain ? status : "blocked";
}

export function hasAccess(permissionStatus) {
  return permissionStatus === "granted" || permissionStatus === "limited";
}
