const hangForever = () => new Promise(() => {});

/** One run of the app. Once it is killed, its I/O has no effect and never completes. */
export function createProcess() {
  let remainingStepCount = Infinity;
  const takeStep = () => (remainingStepCount-- > 0 ? Promise.resolve() : hangForever());

  return {
    /** Wraps an I/O function. Each call is two steps: its effect, and the delivery of its result. */
    bindIo:
      (runIo) =>
      (...args) =>
        takeStep()
          .then(() => runIo(...args))
          .finally(takeStep),
    killAfterSteps(stepCount) {
      remainingStepCount = Math.min(remainingStepCount, stepCount);
    },
    isKilled: () => remainingStepCount < 0,
  };
}
