import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";

import { createMediaPicker } from "./mediaPicker";
import { deleteTemporaryFiles } from "./temporaryFiles";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: jest.fn() }));
jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO = { uri: "file:///a.heic", kind: "photo", mimeType: "image/heic", byteSize: 99 };

function writeCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

function createPicker(cameraStatus = "granted") {
  return createMediaPicker({ requestPermission: async () => cameraStatus });
}

function mockImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: writeCacheFile("encoded.jpg", "jpeg") }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  context.resize = jest.fn(() => context);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => jest.resetAllMocks());

describe("pickMedia", () => {
  test("describes a video from the library", async () => {
    const uri = writeCacheFile("clip.mov", "frames");
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri, type: "video/quicktime", duration: 7 }],
    });

    const { media } = await createPicker().pickMedia("library");

    expect(media).toEqual({
      uri: expect.stringMatching(/\.mov$/),
      kind: "video",
      mimeType: "video/quicktime",
      byteSize: 6,
      durationSeconds: 7,
    });
  });

  test("a picked file is deleted with the other temporary files", async () => {
    const uri = writeCacheFile("photo.jpg", "pixels");
    launchCamera.mockResolvedValue({ assets: [{ uri, type: "image/jpg" }] });
    await createPicker().pickMedia("cameraPhoto");

    deleteTemporaryFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  test("has the camera scale a photo down before its size is checked", async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    await createPicker().pickMedia("cameraPhoto");

    expect(launchCamera).toHaveBeenCalledWith({
      mediaType: "photo",
      maxWidth: 4096,
      maxHeight: 4096,
      quality: 0.9,
    });
  });

  test("stops a recording before it outgrows the size limit", async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    await createPicker().pickMedia("cameraVideo");

    expect(launchCamera).toHaveBeenCalledWith({ mediaType: "video", durationLimit: 40 });
  });

  test("does not open the camera without its permission", async () => {
    const result = await createPicker("blocked").pickMedia("cameraPhoto");

    expect(result).toEqual({ status: "permissionDenied" });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each([
    [{ didCancel: true }, "cancelled"],
    [{ errorCode: "permission" }, "permissionDenied"],
    [{ errorCode: "camera_unavailable" }, "cameraUnavailable"],
  ])("reports %o as %s", async (response, expectedStatus) => {
    launchCamera.mockResolvedValue(response);

    expect(await createPicker().pickMedia("cameraPhoto")).toEqual({ status: expectedStatus });
  });

  test("rejects with the message of any other error", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: "others", errorMessage: "Unsupported file" });

    await expect(createPicker().pickMedia("library")).rejects.toThrow("Unsupported file");
  });
});

describe("convertToJpeg", () => {
  test("returns the type and size of the new file", async () => {
    mockImage(800, 600);

    const photo = await createPicker().convertToJpeg(PHOTO);

    expect(photo).toMatchObject({ kind: "photo", mimeType: "image/jpeg", byteSize: 4 });
  });

  test.each([
    [6048, 8064, 3072],
    [8064, 6048, 4096],
    [800, 600, 800],
  ])("scales %i × %i to a width of %i", async (width, height, expectedWidth) => {
    const { context } = mockImage(width, height);

    await createPicker().convertToJpeg(PHOTO);

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
  });

  test("releases the bitmaps when saving fails", async () => {
    const { context, image } = mockImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error("disk full"));

    await expect(createPicker().convertToJpeg(PHOTO)).rejects.toThrow("disk full");

    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });
});

test("createThumbnail scales down a video's first frame", async () => {
  const { context } = mockImage(1920, 1080);
  getThumbnailAsync.mockResolvedValue({ uri: writeCacheFile("frame.jpg", "pixels") });

  await createPicker().createThumbnail({ uri: "file:///clip.mp4", kind: "video" });

  expect(getThumbnailAsync).toHaveBeenCalledWith("file:///clip.mp4", { time: 0 });
  expect(context.resize).toHaveBeenCalledWith({ width: 640 });
});
