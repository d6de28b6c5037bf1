/** Settles like `promise`, or resolves to null after `timeoutMs`. */
export function resolveWithin(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Returns a function that runs async tasks one at a time, in call order. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
