export const CURRENCY_SYMBOLS = ["$", "€", "£", "¥", "₹", "₩", "₺", "₱", "R$", "CHF", "kr", "zł"];
export const WEEK_STARTS = ["monday", "sunday"];

export const DEFAULT_SETTINGS = { currencySymbol: "$", weekStart: "monday" };
