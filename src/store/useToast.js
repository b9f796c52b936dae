import { create } from "zustand";

const PLAIN_MS = 5000;
const UNDO_MS = 8000;

export const useToast = create(() => ({ toast: null }));

let timer;

/** Shows `{ message, subject, score, isError, onUndo }` in place of any earlier toast. */
export function showToast(toast) {
  clearTimeout(timer);
  useToast.setState({ toast });
  timer = setTimeout(() => useToast.setState({ toast: null }), toast.onUndo ? UNDO_MS : PLAIN_MS);
}
