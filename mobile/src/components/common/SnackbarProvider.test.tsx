import { pressByRole, renderComponent } from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { Button } from "./Button";

function DeleteButton({ name, onUndo }) {
  const showSnackbar = useShowSnackbar();
  const action = { label: "Undo", onPress: () => onUndo(name) };
  return <Button label={name} onPress={() => showSnackbar({ text: "Deleted", action })} />;
}

beforeEach(() => jest.useFakeTimers());

test("Undo belongs to the latest message", async () => {
  const onUndo = jest.fn();
  renderComponent(
    await createTestPhone(),
    ["first", "second"].map(name => <DeleteButton key={name} name={name} onUndo={onUndo} />),
  );
  await pressByRole("button", "first");
  await pressByRole("button", "second");
  await pressByRole("button", "Undo");

  expect(onUndo.mock.calls).toEqual([["second"]]);
});
