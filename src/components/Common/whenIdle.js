/** Does each task in an idle moment of its own. They only get ahead, so Safari can go without. */
export function whenIdle(task, ...later) {
  globalThis.requestIdleCallback?.(() => {
    task();
    if (later.length > 0) whenIdle(...later);
  });
}
