import { createContext, useContext } from "react";

export interface SnackbarMessage {
  text: string;
  /** Typically `{ label: "Undo", onPress }`. */
  action?: { label: string; onPress(): void };
}

type ShowSnackbar = (message: SnackbarMessage) => void;

export const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

/**
 * The height of the visible snackbar, or 0. Separate from `ShowSnackbarContext`, so that showing a
 * message re-renders no caller.
 */
export const SnackbarHeightContext = createContext(0);

/** Returns a stable function. A new message replaces the visible one. */
export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (!showSnackbar) throw new Error("useShowSnackbar must be called inside a SnackbarProvider.");
  return showSnackbar;
}
