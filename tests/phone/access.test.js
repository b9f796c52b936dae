import { beforeEach, expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, TextInput } from "react-native";

import { launch } from "../flows/helpers.mjs";
import { LIVED_IN_HOME } from "../support/homes.mjs";
import { app } from "../support/phoneDriver";
import { aDoneRepair, aRepair } from "../support/samples.mjs";
import { scenesOf } from "../support/scenes.mjs";

const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

beforeEach(() => jest.clearAllMocks());

test.each(scenesOf(LIVED_IN_HOME))("every control on %s has a role and a name", async (_, show) => {
  await show(app);
  const isControl = ({ type, props }) =>
    typeof type === "string" && (type === "TextInput" || (props.onClick && props.accessible));
  const controls = screen.root.findAll(isControl);

  expect(controls.length).toBeGreaterThan(0);
  for (const control of controls) {
    if (control.type !== "TextInput") expect(["button", "radio"]).toContain(control.props.role);
    expect(control).toHaveAccessibleName(/\w/);
  }
});

test("a screen reader hears the cost and the rise", async () => {
  await launch(app, aRepair("Tap", { estimatedCost: 40 }));
  await app.tap("done-Tap", "done-confirm");
  expect(spoken()).toEqual(["Done for $40.00. Tap. Home Repair Score goes from 0 to 100"]);
});

test("a screen reader hears a form's errors and a failed save", async () => {
  await launch(app);
  await app.tap("add-repair", "save");
  await app.type("title", "Hinge");
  await app.choose("room", "living");
  app.failWrites(true);
  await app.tap("save");
  expect(spoken()).toEqual([
    "Enter a title",
    "Choose the room this repair is in",
    "Couldn't save — try again",
  ]);
});

test("the sheet focuses its cost, selected, with a decimal keypad", async () => {
  await launch(app, aRepair("tap", { estimatedCost: 40 }));
  await app.tap("done-tap");
  await app.fire("overlay", "show");
  const [focused] = TextInput.prototype.focus.mock.contexts;
  expect(focused.props).toMatchObject({
    value: "40.00",
    selectTextOnFocus: true,
    inputMode: "decimal",
  });
});

test("Undo is offered for eight seconds", async () => {
  await launch(app, aDoneRepair("tap", 32));
  await app.tap("nav-history", "repair-tap", "reopen");
  await app.wait(7900);
  await app.sees("undo", "Undo");
  await app.wait(200);
  app.lacks("undo");
});
