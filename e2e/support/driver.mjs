import { KEYS, NOW } from "../../tests/support/samples.mjs";

/** Drives the web build by its test ids. Hidden screens stay in the page, so it skips those. */
export function drive(page, url) {
  const find = (id) => page.getByTestId(id).filter({ visible: true });

  return {
    page,
    find,
    waitFor: (id) => find(id).waitFor(),
    type: (field, text) => find(`field-${field}`).fill(text),
    choose: (field, value) => find(`field-${field}`).selectOption(value),
    stored: (key = KEYS.document) => page.evaluate((name) => localStorage.getItem(name), key),

    async tap(...ids) {
      for (const id of ids) await find(id).click();
    },

    /** Starts the app at `NOW` with `document` as all that is stored. */
    async launch(document) {
      await page.goto(`${url}metadata.json`);
      await page.evaluate(
        ([key, text]) => {
          localStorage.clear();
          if (text) localStorage.setItem(key, text);
        },
        [KEYS.document, document],
      );
      await page.clock.setSystemTime(NOW);
      await page.goto(url);
      await page.getByRole("main").waitFor();
    },

    failWrites: (shouldFail) =>
      page.evaluate((fails) => {
        window.realSetItem ??= Storage.prototype.setItem;
        const refuse = () => {
          throw new Error("The disk is full");
        };
        Storage.prototype.setItem = fails ? refuse : window.realSetItem;
      }, shouldFail),

    /** Stands in for a phone's largest text setting. */
    doubleText: () =>
      page.evaluate(() => {
        const elements = [...document.querySelectorAll("body *")];
        const sizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
        elements.forEach((element, index) => (element.style.fontSize = `${2 * sizes[index]}px`));
      }),
  };
}
