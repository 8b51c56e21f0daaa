import {
  MAX_PHOTO_MEGABYTES,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_SECONDS,
  type QueuedUpload,
} from "../../domain/albumMedia";
import type { AddMediaProblem } from "../../store/album";

export const KIND_LABELS = { photo: "Photo", video: "Video" } as const;
export const KIND_ICONS = { photo: "image-outline", video: "videocam-outline" } as const;

const PHOTO_SIZE_LIMIT = `Photos can be up to ${MAX_PHOTO_MEGABYTES} MB.`;
const VIDEO_SIZE_LIMIT = `Videos can be up to ${MAX_VIDEO_MEGABYTES} MB.`;
const VIDEO_LENGTH_LIMIT = `Videos can be up to ${MAX_VIDEO_SECONDS} seconds.`;
const TRIM_ADVICE = "Trim it in your photo library, or choose another.";

export const PROBLEM_TEXTS: Record<AddMediaProblem, { title: string; message: string }> = {
  photoTooLarge: {
    title: "That photo is too large",
    message: `${PHOTO_SIZE_LIMIT} Crop it in your photo library, or choose another.`,
  },
  videoTooLarge: {
    title: "That video is too large",
    message: `${VIDEO_SIZE_LIMIT} ${TRIM_ADVICE}`,
  },
  videoTooLong: {
    title: "That video is too long",
    message: `${VIDEO_LENGTH_LIMIT} ${TRIM_ADVICE}`,
  },
  unsupportedVideo: {
    title: "That video can't be added",
    message: "Videos need to be MP4 or MOV files.",
  },
  permissionDenied: {
    title: "Access is turned off",
    message: "Allow Focus Routine to use your camera and photos in your phone's settings.",
  },
  cameraUnavailable: {
    title: "The camera isn't available",
    message: "You can still choose something from your library.",
  },
  unreadable: {
    title: "That file couldn't be opened",
    message: "If it's stored in the cloud, let it download first. Or choose another.",
  },
  notStored: {
    title: "That couldn't be saved",
    message: "Your phone may be out of storage. Free up some space and try again.",
  },
};

export function describeRefusal({ kind, refusalCode }: QueuedUpload): string {
  if (refusalCode === "file_missing") return `This ${kind} is no longer on your phone.`;

  const reasons: Record<string, string> = {
    storage_quota_exceeded: "Your album is full. Delete a few older videos to make room.",
    file_too_large: kind === "photo" ? PHOTO_SIZE_LIMIT : VIDEO_SIZE_LIMIT,
    video_too_long: VIDEO_LENGTH_LIMIT,
    too_many_pixels: "This photo's resolution is too high.",
    unsupported_media_type: `This ${kind}'s format isn't supported.`,
  };
  const reason = reasons[refusalCode ?? ""] ?? "Your account didn't accept it.";
  return `${reason} It's still safe on this phone.`;
}
