import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createRuntime } from "./src/runtime";
import { createNativeServices } from "./src/services/native";

// Created outside React: a background launch for a notification action mounts no component.
const runtime = createRuntime(createNativeServices());

registerRootComponent(() => createElement(App, { runtime }));
