import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { ServicesContext } from "../../contexts/ServicesContext";
import { CELEBRATION_DURATION_MS } from "../../services/mascotStateMachine";
import { Mascot } from "./Mascot";
import { MascotImage } from "./MascotImage";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));

let isInForeground;
let notifyForegroundChange;

const services = {
  views: { MascotAnimation: props => <View testID="animation" {...props} /> },
  device: {
    isInForeground: () => isInForeground,
    onForegroundChange(handler) {
      notifyForegroundChange = handler;
      return () => {};
    },
  },
};

function ServicesProvider({ children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

function TestMascot(props) {
  return <Mascot level={3} mood="focus" size={120} {...props} />;
}

function renderMascot(props) {
  render(<TestMascot {...props} />, { wrapper: ServicesProvider });
}

function queryAnimation() {
  return screen.queryByTestId("animation", { includeHiddenElements: true });
}

function queryStill() {
  return screen.UNSAFE_queryByType(MascotImage);
}

beforeEach(() => {
  jest.useFakeTimers();
  isInForeground = true;
  useReducedMotion.mockReturnValue(false);
});

test("is an image named after its level", () => {
  renderMascot();

  expect(screen.getByRole("img", { name: "Pip, level 3" })).toBeOnTheScreen();
});

test("shows the still while the animation loads", () => {
  renderMascot();

  expect(queryStill().props).toEqual({ level: 3, mood: "focus", size: 120 });
});

test("hides the still once the animation is ready", () => {
  renderMascot();

  act(() => queryAnimation().props.onReady());

  expect(queryStill()).toBeNull();
});

test("replaces a failed animation with the still", () => {
  renderMascot();

  act(() => queryAnimation().props.onReady());
  act(() => queryAnimation().props.onError());

  expect(queryAnimation()).toBeNull();
  expect(queryStill()).not.toBeNull();
});

test("plays outside a navigator", () => {
  renderMascot();

  expect(queryAnimation()).toHaveProp("isPlaying", true);
});

test("pauses in the background", () => {
  renderMascot();

  isInForeground = false;
  act(() => notifyForegroundChange(false));

  expect(queryAnimation()).toHaveProp("isPlaying", false);
});

test("pauses when its screen loses focus", () => {
  const Tabs = createBottomTabNavigator();
  render(
    <NavigationContainer>
      <Tabs.Navigator screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Focus" component={TestMascot} />
        <Tabs.Screen name="Plan">{() => null}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
    { wrapper: ServicesProvider },
  );

  fireEvent.press(screen.getByText("Plan"));

  expect(queryAnimation()).toHaveProp("isPlaying", false);
});

test("celebratesOnMount increases the count once the animation is ready", () => {
  renderMascot({ celebratesOnMount: true });
  expect(queryAnimation()).toHaveProp("celebrationCount", 0);

  act(() => queryAnimation().props.onReady());

  expect(queryAnimation()).toHaveProp("celebrationCount", 1);
});

describe("under Reduce Motion", () => {
  beforeEach(() => useReducedMotion.mockReturnValue(true));

  test("shows only the still", () => {
    renderMascot();

    expect(queryAnimation()).toBeNull();
    expect(queryStill()).not.toBeNull();
  });

  test("celebrates with a still", () => {
    renderMascot();

    screen.rerender(<TestMascot celebrationCount={1} />);

    expect(queryStill().props.mood).toBe("celebrate");
  });

  test("returns to its mood after a celebration", () => {
    renderMascot({ celebratesOnMount: true });

    act(() => jest.advanceTimersByTime(CELEBRATION_DURATION_MS));

    expect(queryStill().props.mood).toBe("focus");
  });

  test("doesn't celebrate a decrease of the count", () => {
    renderMascot({ celebrationCount: 2 });

    screen.rerender(<TestMascot celebrationCount={1} />);

    expect(queryStill().props.mood).toBe("focus");
  });
});
