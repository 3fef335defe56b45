import { PENDING_LIMITS } from "./planNotifications";

/** Returns text that differs whenever the instant or the content of a notification does. */
export function getSignature({ fireAt, title, body }) {
  return `${fireAt.getTime()}\n${title}\n${body}`;
}

/** Returns what to cancel and what to schedule, so that exactly `plan` is pending. */
export function listChanges(plan, pendingIds, signaturesById) {
  const plannedIds = new Set(plan.map(({ id }) => id));
  return {
    obsoleteIds: [...pendingIds].filter((id) => !plannedIds.has(id)),
    changedNotifications: plan.filter(
      (notification) =>
        !pendingIds.has(notification.id) ||
        signaturesById.get(notification.id) !== getSignature(notification),
    ),
  };
}

/** Like `listChanges`, for a `plan` that may lack people: it cancels and replaces nothing. */
export function listAdditions(plan, pendingIds, platform) {
  const freeSlotCount = PENDING_LIMITS[platform] - pendingIds.size;
  return {
    obsoleteIds: [],
    changedNotifications: plan.filter(({ id }) => !pendingIds.has(id)).slice(0, freeSlotCount),
  };
}
