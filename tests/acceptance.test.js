import { expect, jest, test } from "@jest/globals";
import storage from "@react-native-async-storage/async-storage";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import App from "../App";
import { useRepairStore } from "../src/store/useRepairStore";
import { ACCEPTANCE } from "./support/acceptance.mjs";
import { KEYS, NOW } from "./support/samples.mjs";

const settle = () => act(() => jest.advanceTimersByTimeAsync(20));

async function fire(id, ...event) {
  fireEvent(await screen.findByTestId(id), ...event);
  await settle();
}

async function start() {
  useRepairStore.setState(useRepairStore.getInitialState(), true);
  render(<App />);
  await settle();
}

const app = {
  launch(document) {
    jest.useFakeTimers({ now: new Date(NOW) });
    storage.items.clear();
    if (document) storage.items.set(KEYS.document, document);
    return start();
  },
  relaunch() {
    screen.unmount();
    return start();
  },
  async tap(...ids) {
    for (const id of ids) await fire(id, "press");
  },
  type: (field, text) => fire(`field-${field}`, "changeText", text),
  async choose(field, value) {
    if (Platform.OS === "ios") await app.tap(`field-${field}`);
    await fire(`${Platform.OS === "ios" ? "wheel" : "field"}-${field}`, "valueChange", value);
  },
  async pickDay(field, day) {
    const date = new Date(`${day}T00:00:00`);
    if (Platform.OS === "android") {
      jest
        .spyOn(DateTimePickerAndroid, "open")
        .mockImplementation(({ onValueChange }) => onValueChange({}, date));
    }
    await app.tap(`field-${field}`);
    if (Platform.OS === "ios") await fire("calendar", "valueChange", {}, date);
  },
  failWrites: (shouldFail) => (storage.rejects = shouldFail),
  sees: async (id, text) => expect(await screen.findByTestId(id)).toHaveTextContent(text),
};

test.each(Object.entries(ACCEPTANCE))("%s", (_name, check) => check(app));
