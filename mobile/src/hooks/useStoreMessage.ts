import { useEffect } from "react";

import { useShowSnackbar } from "../contexts/SnackbarContext";
import { messageChanged } from "../store/interfaceSlice";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Shows each message that arises outside a screen, such as a failed save, in the snackbar. */
export function useStoreMessage(): void {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const message = useAppSelector(state => state.interface.message);

  useEffect(() => {
    if (message === null) return;
    showSnackbar({ text: message });
    dispatch(messageChanged(null));
  }, [dispatch, message, showSnackbar]);
}
