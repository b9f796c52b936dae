// The layout check itself, on small trees. Text with no font is one em square for each character.
import { beforeEach, describe, expect, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { Modal, ScrollView, Switch, Text, useWindowDimensions, View } from "react-native";

import { layOut } from "../support/layout/layOut";
import { findLayoutFaults } from "../support/layout/layoutFaults";
import { setWindow } from "../support/layout/windows";

const Box = ({ id, children, ...style }) => (
  <View testID={id} style={style}>
    {children}
  </View>
);

function faultsOf(element) {
  render(element);
  return findLayoutFaults();
}

async function boxOf(element) {
  render(element);
  return (await layOut()).boxOf("it");
}

beforeEach(() => setWindow({ width: 200, height: 400, fontScale: 2 }));

describe("finds", () => {
  test("a box that has another size on a phone", async () => {
    const row = (
      <Box id="row" flexDirection="row" flexWrap="wrap">
        <Box flexGrow={1} flexDirection="row">
          <Box flex={1} height={50} />
        </Box>
        <Box width={50} height={50} />
      </Box>
    );
    expect(await faultsOf(row)).toContain("#row is 200×100 on a phone and 200×50 in a browser");
  });

  test("a box that has another place on a phone", async () => {
    const padded = (
      <Box padding={20}>
        <Box id="dot" position="absolute" width={10} height={10} />
      </Box>
    );
    expect(await faultsOf(padded)).toEqual(["#dot is at 0,0 on a phone and at 20,20 in a browser"]);
  });

  test("a box that overflows its parent", async () => {
    const row = (
      <Box id="row" flexDirection="row">
        <Box width={150} />
        <Text>Tap</Text>
      </Box>
    );
    expect(await faultsOf(row)).toEqual(['"Tap" overflows the right of #row by 34']);
  });

  test("text that is cut", async () => {
    const faults = await faultsOf(<Text style={{ height: 30 }}>Loose hinge</Text>);
    expect(faults).toEqual(['"Loose hinge" needs 200×56 and has 200×30']);
  });

  test("scrolling content that overflows across its axis, but not along it", async () => {
    const scroller = (horizontal) => (
      <ScrollView
        testID="list"
        horizontal={horizontal}
        contentContainerStyle={{ width: 300, height: 900 }}
      />
    );
    expect(await faultsOf(scroller(false))).toEqual([
      "View in #list overflows the right of #list by 100",
    ]);
    expect(await faultsOf(scroller(true))).toEqual([
      "View in #list overflows the bottom of #list by 500",
    ]);
  });
});

test.each([
  ["style", <Box key="style" direction="rtl" />, '"direction"'],
  ["value", <Box key="value" alignItems="middle" />, '"middle"'],
  ["component", <Switch key="component" />, "Switch"],
])("refuses a %s that it does not know", (_, element, name) =>
  expect(faultsOf(element)).rejects.toThrow(name),
);

test("a Modal fills the window, wherever it is rendered", async () => {
  const nested = (
    <Box margin={30} height={10}>
      <Modal>
        <Box flex={1} padding={5}>
          <Box id="it" flex={1} margin={5} />
        </Box>
      </Modal>
    </Box>
  );
  expect(await boxOf(nested)).toMatchObject({ x: 10, y: 10, width: 180, height: 380 });
});

describe("text", () => {
  test.each([
    [{}, ["Loose", "cabinet", "hinge"], 84],
    [{ numberOfLines: 2 }, ["Loose", "cabinet"], 56],
    [{ maxFontSizeMultiplier: 1 }, ["Loose cabinet", "hinge"], 28],
    [{ allowFontScaling: false }, ["Loose cabinet", "hinge"], 28],
    [{ style: { width: 140 } }, ["Loose", "cabin", "et", "hinge"], 112],
  ])("with %j wraps as %j", async (props, lines, height) => {
    const text = (
      <Text testID="it" {...props}>
        Loose <Text>cabinet</Text> hinge
      </Text>
    );
    expect(await boxOf(text)).toMatchObject({ lines, height });
  });

  test("in Nunito takes the font's own widths and line height", async () => {
    const style = { fontFamily: "Nunito_800ExtraBold", fontSize: 10, alignSelf: "flex-start" };
    const { width, height } = await boxOf(
      <Text testID="it" style={style}>
        Wil $1,0
      </Text>,
    );
    // As HarfBuzz measures it, without kerning.
    expect([width, height]).toEqual([expect.closeTo(81.2), expect.closeTo(27.28)]);
  });

  test("has the same scale for the app", () => {
    const Scale = () => <Text>{useWindowDimensions().fontScale}</Text>;
    setWindow({ width: 200, height: 400, fontScale: 1.5 });
    render(<Scale />);
    expect(screen.root).toHaveTextContent("1.5");
  });
});
