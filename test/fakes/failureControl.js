/**
 * Joins a fake's `asyncMethods` and `members` into one service, and adds
 * `startFailing(methodNames?)` and `stopFailing()`, between which the async methods reject.
 */
export function addFailureControl({ asyncMethods, members }) {
  let failingMethodNames = [];
  const service = {
    ...members,
    startFailing(methodNames = Object.keys(asyncMethods)) {
      failingMethodNames = methodNames;
    },
    stopFailing() {
      failingMethodNames = [];
    },
  };
  for (const [name, method] of Object.entries(asyncMethods)) {
    service[name] = async (...parameters) => {
      if (failingMethodNames.includes(name)) {
        throw new Error(`simulated failure of ${name}`);
      }
      return method(...parameters);
    };
  }
  return service;
}
