import { INSETS, WINDOW } from "./device.mjs";
import { inert } from "./inert.mjs";

const withConstants = (constants, members) => inert({ getConstants: () => constants, ...members });

const asyncStorage = (items, later) => ({
  multiGet(keys, done) {
    const pairs = keys.map((key) => [key, items.get(key) ?? null]);
    later(() => done(null, pairs));
  },
  multiSet(pairs, done) {
    for (const [key, text] of pairs) items.set(key, text);
    later(done);
  },
  multiRemove(keys, done) {
    for (const key of keys) items.delete(key);
    later(done);
  },
});

const answerNo = (report) => report(false);
const PLATFORM_MODULES = {
  android: {
    PlatformConstants: withConstants({ Version: 36 }),
    AccessibilityInfo: inert({
      isReduceMotionEnabled: answerNo,
      isTouchExplorationEnabled: answerNo,
    }),
    DeviceEventManager: inert(),
    NativeAnimatedModule: inert(),
    RNCDatePicker: inert(),
    RNCTimePicker: inert(),
    IntentAndroid: inert({ getInitialURL: async () => null }),
    SoundManager: inert(),
  },
  ios: {
    PlatformConstants: withConstants({ osVersion: "26.0", interfaceIdiom: "phone" }),
    AccessibilityManager: inert({
      getCurrentReduceMotionState: answerNo,
      getCurrentVoiceOverState: answerNo,
    }),
    KeyboardObserver: inert(),
    LinkingManager: inert({ getInitialURL: async () => null }),
    NativeAnimatedTurboModule: inert(),
  },
};

/** React Native's native modules and its libraries', by the name that the bundle asks for. */
export function turboModules({ platform, storage, clock, later, dom, fail }) {
  const display = { ...WINDOW, scale: 3, fontScale: 1 };
  const deadline = { didTimeout: false, timeRemaining: () => 50 };

  return {
    ...PLATFORM_MODULES[platform],
    AppState: withConstants({ initialAppState: "active" }),
    DeviceInfo: withConstants({ Dimensions: { window: display, screen: display } }),
    ExceptionsManager: inert({ reportException: ({ message }) => fail(message) }),
    ImageLoader: inert(),
    NativeDOMCxx: dom,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run) => later(() => run(deadline)),
      cancelIdleCallback: clock.globals.clearTimeout,
    },
    NativeMicrotasksCxx: { queueMicrotask: (run) => void Promise.resolve().then(run).catch(fail) },
    // With no answer, each flag takes its default.
    NativeReactNativeFeatureFlagsCxx: inert(),
    RNCAsyncStorage: asyncStorage(storage, later),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: { frame: WINDOW, insets: INSETS } }),
    SourceCode: withConstants({ scriptURL: "file:///app/main.jsbundle" }),
    StatusBarManager: withConstants({ HEIGHT: INSETS.top }),
  };
}
