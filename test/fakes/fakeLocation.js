import { createFakePermission } from "./fakePermission";

const THESSALONIKI_COORDINATES = "40.632117,22.940771";
const FIX_DURATION_MS = 3000;

/**
 * `coordinates` is "latitude,longitude". `locationSignal` is "cached" (a last known position
 * exists), "slow" (only a fresh fix), "none" (a fix never arrives) or "off" (services are off).
 */
export function createFakeLocation({
  locationPermission = "undetermined",
  locationSignal = "cached",
  coordinates = THESSALONIKI_COORDINATES,
  promptResult,
}) {
  const permission = createFakePermission(locationPermission, promptResult);
  const [latitude, longitude] = coordinates.split(",").map(Number);
  let signal = locationSignal;
  return {
    asyncMethods: {
      ...permission.asyncMethods,
      areServicesEnabled: () => signal !== "off",
      getLastKnownPosition() {
        permission.assertAccess();
        return signal === "cached" ? { latitude, longitude } : null;
      },
      getCurrentPosition() {
        permission.assertAccess();
        if (signal === "off") {
          throw new Error("location services are disabled");
        }
        return new Promise((resolve) => {
          if (signal !== "none") {
            setTimeout(() => resolve({ latitude, longitude }), FIX_DURATION_MS);
          }
        });
      },
    },
    members: {
      ...permission.members,
      setSignal(nextSignal) {
        signal = nextSignal;
      },
    },
  };
}
