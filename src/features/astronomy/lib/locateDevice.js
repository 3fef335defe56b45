import { hasAccess } from "../../../shared/lib/permissions";

const FIX_TIMEOUT_MS = 10_000;
// An older position can predate a flight, and would be paired with the wrong time zone.
const MAX_POSITION_AGE_MS = 3_600_000;
// A grid of 0.05°, about 5 km, identifies a town but no address.
const GRID_STEPS_PER_DEGREE = 20;

function roundCoordinate(degrees) {
  return Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
}

/** Resolves to null on timeout. The location library has no timeout of its own. */
function requestFix(location) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  return Promise.race([location.getCurrentPosition(), timeout]).finally(() =>
    clearTimeout(timeoutId),
  );
}

/**
 * Resolves to `{ status, position? }` and never prompts. `status` is "located", "servicesOff",
 * "timedOut", or the permission status when that gives no access.
 */
export async function locateDevice({ location, clock }) {
  const permissionStatus = await location.getPermission();
  if (!hasAccess(permissionStatus)) {
    return { status: permissionStatus };
  }
  if (!(await location.areServicesEnabled())) {
    return { status: "servicesOff" };
  }
  const coordinates =
    (await location.getLastKnownPosition(MAX_POSITION_AGE_MS)) ?? (await requestFix(location));
  if (coordinates === null) {
    return { status: "timedOut" };
  }
  return {
    status: "located",
    position: {
      latitude: roundCoordinate(coordinates.latitude),
      longitude: roundCoordinate(coordinates.longitude),
      timeZone: clock.getTimeZone(),
    },
  };
}
