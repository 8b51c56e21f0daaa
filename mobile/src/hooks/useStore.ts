import { useDispatch, useSelector, useStore } from "react-redux";

import type { RootState } from "../store/rootReducer";
import type { AppStore } from "../store/store";
import type { AppDispatch } from "../store/types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
/** For an event handler that reads the state, which then renders nothing when it changes. */
export const useAppStore = useStore.withTypes<AppStore>();
