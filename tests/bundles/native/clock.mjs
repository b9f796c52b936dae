import { setImmediate as settlePromises } from "node:timers/promises";

const FRAME_MS = 16;

/** Time that moves only in `wait`, so a slow machine cannot outlast a toast. */
export function createClock(start) {
  const timers = new Map();
  let elapsed = 0;
  let lastId = 0;

  function schedule(run, delay, repeats) {
    // Never at once, or a timer that sets itself again would stop the clock.
    const period = Math.max(1, Number(delay) || 0);
    timers.set(++lastId, { id: lastId, run, due: elapsed + period, period, repeats });
    return lastId;
  }
  const cancel = (id) => void timers.delete(id);
  const nextDueBy = (end) =>
    [...timers.values()].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due)[0];

  async function wait(ms) {
    const end = elapsed + ms;
    await settlePromises();
    for (let timer = nextDueBy(end); timer; timer = nextDueBy(end)) {
      elapsed = timer.due;
      if (timer.repeats) timer.due += timer.period;
      else cancel(timer.id);
      timer.run();
      await settlePromises();
    }
    elapsed = end;
  }

  const now = () => start.getTime() + elapsed;

  return {
    wait,
    uptime: () => elapsed,
    globals: {
      setTimeout: (run, ms, ...args) => schedule(() => run(...args), ms, false),
      setInterval: (run, ms, ...args) => schedule(() => run(...args), ms, true),
      requestAnimationFrame: (run) => schedule(() => run(elapsed), FRAME_MS, false),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => elapsed,
      Date: new Proxy(Date, {
        construct: (_, args, type) => Reflect.construct(Date, args.length ? args : [now()], type),
        get: (_, name) => (name === "now" ? now : Date[name]),
      }),
    },
  };
}
