// Metro resolves an asset import to a reference that `Asset.fromModule` accepts.
declare module "*.wasm" {
  const assetId: number;
  export default assetId;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
