export const color = {
  page: "#17110D",
  surface: "#231A14",
  raised: "#2F231A",
  banner: "#43260F",
  hairline: "#43332A",
  scrim: "#000000A6",
  ink: "#F6EBDD",
  faded: "#BFAB96",
  amber: "#F2A541",
  ember: "#B0752E",
  onAmber: "#24160A",
  alert: "#FF8F7D",
  done: "#A3CF8C",
};

export const radius = { banner: 32, card: 26, control: 20, pill: 999 };

export const space = { xs: 4, sm: 8, md: 12, gutter: 18, lg: 24 };

export const size = { target: 48, control: 54, floatingButton: 60, column: 480 };

const regular = "Nunito_600SemiBold";
const bold = "Nunito_800ExtraBold";

// No line heights: the font's own follow the reader's text size.
export const type = {
  figure: { fontFamily: bold, fontSize: 36 },
  title: { fontFamily: bold, fontSize: 28 },
  section: { fontFamily: bold, fontSize: 20 },
  strong: { fontFamily: bold, fontSize: 17 },
  body: { fontFamily: regular, fontSize: 17 },
  smallStrong: { fontFamily: bold, fontSize: 14 },
  small: { fontFamily: regular, fontSize: 14 },
  captionStrong: { fontFamily: bold, fontSize: 12 },
  caption: { fontFamily: regular, fontSize: 12 },
};

export const roomIcon = {
  kitchen: "restaurant",
  bathroom: "water",
  bedroom: "bed",
  balcony: "leaf",
  living: "tv",
  utility: "construct",
};

export const priorityTone = { high: "alert", medium: "amber", low: "faded" };
export const roomStateTone = { clear: "done", attention: "alert", in_progress: "amber" };
