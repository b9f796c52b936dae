import { randomUUID } from "node:crypto";

import { inert } from "./inert.mjs";

/** The `expo` global, and what the app has asked of its modules. */
export function createExpo() {
  const launch = { isSplashUp: true, fonts: [] };

  const modules = {
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFontLoader: {
      getLoadedFonts: () => launch.fonts,
      loadAsync: async (family) => void launch.fonts.push(family),
    },
    ExponentConstants: {},
    ExpoSplashScreen: inert({ hide: () => (launch.isSplashUp = false) }),
  };

  // Libraries extend these as they load.
  const bases = ["EventEmitter", "NativeModule", "SharedObject", "SharedRef"];
  const classes = Object.fromEntries(bases.map((name) => [name, class {}]));

  return { launch, expo: { ...classes, modules } };
}
