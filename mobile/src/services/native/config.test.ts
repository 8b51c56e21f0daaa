import { parseConfig } from "./config";

const RELEASE = { isDevelopment: false };
const API_BASE_URL = "https://api.example.com";
const MAP_TILE_URL = "https://tiles.example.com/{z}/{x}/{y}.png";

test("removes the trailing slash of API_BASE_URL", () => {
  const config = parseConfig({ API_BASE_URL: `${API_BASE_URL}/` }, RELEASE);

  expect(config.apiBaseUrl).toBe(API_BASE_URL);
});

test("accepts HTTP in development", () => {
  const config = parseConfig({ API_BASE_URL: "http://localhost:3000" }, { isDevelopment: true });

  expect(config.apiBaseUrl).toBe("http://localhost:3000");
});

test("has no map tiles when their variables are empty", () => {
  const config = parseConfig({ API_BASE_URL, MAP_TILE_URL: "", MAP_TILE_ATTRIBUTION: "" }, RELEASE);

  expect(config.mapTiles).toBeNull();
});

test("keeps the placeholders of the tile template", () => {
  const config = parseConfig({ API_BASE_URL, MAP_TILE_URL, MAP_TILE_ATTRIBUTION: "© X" }, RELEASE);

  expect(config.mapTiles).toEqual({ urlTemplate: MAP_TILE_URL, attribution: "© X" });
});

test.each([
  ["no API_BASE_URL", {}, "API_BASE_URL must be an https:// URL"],
  ["an HTTP server", { API_BASE_URL: "http://example.com" }, "API_BASE_URL must be an https://"],
  ["tiles without attribution", { API_BASE_URL, MAP_TILE_URL }, "MAP_TILE_ATTRIBUTION is required"],
  [
    "a tile URL without placeholders",
    { API_BASE_URL, MAP_TILE_URL: "https://tiles.example.com", MAP_TILE_ATTRIBUTION: "© X" },
    "MAP_TILE_URL must contain {z}, {x} and {y}",
  ],
])("a release build with %s names the variable", (_description, variables, expectedMessage) => {
  expect(() => parseConfig(variables, RELEASE)).toThrow(expectedMessage);
});
