import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";

import { pressByRole, renderComponent } from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";
import { Button } from "./Button";
import { StackHeader } from "./StackHeader";
import { useDiscardGuard } from "./useDiscardGuard";

const Stack = createNativeStackNavigator();

function Editor({ navigation, route }) {
  const { discardDialog, allowRemoval } = useDiscardGuard(route.params.isDirty);
  function saveForm() {
    allowRemoval();
    navigation.goBack();
  }
  return (
    <>
      <StackHeader title="Editor" />
      <Button label="Save" onPress={saveForm} />
      {discardDialog}
    </>
  );
}

async function openEditor(isDirty) {
  const routes = [{ name: "List" }, { name: "Editor", params: { isDirty } }];
  renderComponent(
    await createTestPhone(),
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const isEditorOpen = () => screen.queryByText("Save", { includeHiddenElements: true }) !== null;

beforeEach(() => jest.useFakeTimers());

test("an unchanged form closes at once", async () => {
  await openEditor(false);
  await pressByRole("button", "Back");

  expect(isEditorOpen()).toBe(false);
});

test("a changed form stays after 'Keep editing'", async () => {
  await openEditor(true);
  await pressByRole("button", "Back");
  await pressByRole("button", "Keep editing");

  expect(isEditorOpen()).toBe(true);
});

test("a changed form closes after 'Discard'", async () => {
  await openEditor(true);
  await pressByRole("button", "Back");
  await pressByRole("button", "Discard");

  expect(isEditorOpen()).toBe(false);
});

test("a saved form closes without the question", async () => {
  await openEditor(true);
  await pressByRole("button", "Save");

  expect(isEditorOpen()).toBe(false);
});
