import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import { createFiles } from "./files";
import { prepareTemporaryFile } from "./temporaryFiles";

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function writePickedFile(content) {
  const file = prepareTemporaryFile("picked.jpg");
  file.write(content);
  return file;
}

let files;

beforeEach(async () => {
  files = createFiles();
  await files.deleteAll();
  jest.clearAllMocks();
});

test("an imported file survives a relaunch", async () => {
  await files.importFile(writePickedFile("pixels").uri, "a.jpg");

  const relaunchedFiles = createFiles();

  expect(new File(relaunchedFiles.getFileUri("a.jpg")).textSync()).toBe("pixels");
});

test("a relaunch deletes temporary files", () => {
  const pickedFile = writePickedFile("pixels");

  createFiles();

  expect(pickedFile.exists).toBe(false);
});

test("a repeated import replaces the file", async () => {
  await files.importFile(writePickedFile("partial").uri, "a.jpg");

  await files.importFile(writePickedFile("complete").uri, "a.jpg");

  expect(new File(files.getFileUri("a.jpg")).textSync()).toBe("complete");
});

test("lists no names before the first import", async () => {
  expect(await files.listFileNames()).toEqual([]);
});

test("deletes one file by name", async () => {
  await files.importFile(writePickedFile("pixels").uri, "a.jpg");
  await files.importFile(writePickedFile("pixels").uri, "b.jpg");

  await files.deleteFile("a.jpg");

  expect(await files.listFileNames()).toEqual(["b.jpg"]);
});

test("deleting an absent file does nothing", async () => {
  await expect(files.deleteFile("absent.jpg")).resolves.toBeUndefined();
});

test("appends a file part with the type that Android requires", () => {
  const form = { append: jest.fn() };

  files.appendToFormData(form, "file", "a.mp4", "video/mp4");

  const expectedPart = { uri: files.getFileUri("a.mp4"), name: "a.mp4", type: "video/mp4" };
  expect(form.append).toHaveBeenCalledWith("file", expectedPart);
});

test("deleteAll leaves no imported file, temporary file or copy of the picker", async () => {
  await files.importFile(writePickedFile("pixels").uri, "a.jpg");
  new File(Paths.cache, "rn_image_picker_lib_temp_1.mp4").write("frames");

  await files.deleteAll();

  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});

test("deleteAll empties both image caches", async () => {
  await files.deleteAll();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
});

test("downloads with the request's headers and shares the file", async () => {
  const download = jest.spyOn(File, "downloadFileAsync").mockResolvedValue(undefined);
  const url = "https://api.example.com/v1/me/export";
  const headers = { Authorization: "Bearer secret" };

  await files.downloadAndShare({ url, headers, fileName: "data.zip", mimeType: "application/zip" });

  expect(download).toHaveBeenCalledWith(url, expect.any(File), { headers, idempotent: true });
  const { uri } = download.mock.calls[0][1];
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: "application/zip" });
});
