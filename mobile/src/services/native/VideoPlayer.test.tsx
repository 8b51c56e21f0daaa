import { render } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";

import { VideoPlayer } from "./VideoPlayer";

const mockPlayer = { play: jest.fn(), pause: jest.fn() };
jest.mock("expo-video", () => ({
  useVideoPlayer: jest.fn(() => mockPlayer),
  VideoView: () => null,
}));

const SOURCE = { uri: "https://api.example.com/clip", headers: { Authorization: "Bearer secret" } };

beforeEach(() => jest.clearAllMocks());

test("requests the video with its headers", () => {
  render(<VideoPlayer {...SOURCE} isActive />);

  expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE);
});

test("plays while active", () => {
  render(<VideoPlayer {...SOURCE} isActive />);

  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test("pauses when it stops being active", () => {
  const { rerender } = render(<VideoPlayer {...SOURCE} isActive />);

  rerender(<VideoPlayer {...SOURCE} isActive={false} />);

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});
