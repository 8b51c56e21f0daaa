import { openDatabase } from "./database";

const mockConnection = {
  execSync: jest.fn(),
  runSync: jest.fn(),
  getAllSync: jest.fn(() => [{ id: 1 }]),
  withTransactionSync: jest.fn(),
};
jest.mock("expo-sqlite", () => ({ openDatabaseSync: () => mockConnection }));

beforeEach(() => jest.clearAllMocks());

test("opens the database so that deleted rows are overwritten", () => {
  openDatabase();

  expect(mockConnection.execSync).toHaveBeenCalledWith(
    expect.stringContaining("secure_delete = ON"),
  );
});

test("binds the parameters of a statement", () => {
  openDatabase().executeStatement("DELETE FROM tasks WHERE id = ?", ["a"]);

  expect(mockConnection.runSync).toHaveBeenCalledWith("DELETE FROM tasks WHERE id = ?", ["a"]);
});

test("returns the rows of a query without parameters", () => {
  const rows = openDatabase().selectAll("SELECT id FROM tasks");

  expect(mockConnection.getAllSync).toHaveBeenCalledWith("SELECT id FROM tasks", []);
  expect(rows).toEqual([{ id: 1 }]);
});

test("runs a transaction synchronously", () => {
  const callback = jest.fn();

  openDatabase().runTransaction(callback);

  expect(mockConnection.withTransactionSync).toHaveBeenCalledWith(callback);
});
