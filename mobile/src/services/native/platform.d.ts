declare module "*.wav" {
  const assetId: number;
  export default assetId;
}

/** React Native's FormData reads a file part from its URI, which the DOM's types omit. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
