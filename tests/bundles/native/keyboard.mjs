import { KEYBOARD_HEIGHT, WINDOW } from "./device.mjs";

/** Moves the focus between text fields, and tells the app when the keyboard comes and goes. */
export function createKeyboard({ platform, send, emit }) {
  let focused = null;

  function announce(change, height) {
    const endCoordinates = { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width };
    const event = { endCoordinates: { ...endCoordinates, height }, duration: 0 };
    if (platform === "ios") emit(`keyboardWill${change}`, event);
    emit(`keyboardDid${change}`, event);
  }

  return {
    focus(field) {
      if (focused?.tag === field.tag) return;
      if (focused) send(focused, "topBlur");
      focused = field;
      send(field, "topFocus");
      announce("Show", KEYBOARD_HEIGHT);
    },
    blur(field) {
      if (focused?.tag !== field.tag) return;
      focused = null;
      send(field, "topBlur");
      announce("Hide", 0);
    },
  };
}
