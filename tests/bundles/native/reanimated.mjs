import { inert } from "./inert.mjs";

/**
 * Enough for Reanimated and Worklets to load and for an animated view to mount. There is no UI
 * thread: what is sent to it is dropped, so nothing moves.
 */
export function reanimatedModules(globals) {
  const newHandle = () => ({});
  const installing = (name, proxy) =>
    inert({
      installTurboModule() {
        globals[name] = proxy;
        return true;
      },
    });

  return {
    WorkletsModule: installing(
      "__workletsModuleProxy",
      // With no shared value marked as changed, each is read without asking the UI thread.
      inert(
        { synchronizableGetBlocking: () => false, getStaticFeatureFlag: () => false },
        newHandle,
      ),
    ),
    ReanimatedModule: installing("__reanimatedModuleProxy", inert()),
  };
}
