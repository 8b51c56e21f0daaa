// Metro resolves an asset import to its ID in the asset registry.
declare module "*.webp" {
  const assetId: number;
  export default assetId;
}

declare module "*.riv" {
  const assetId: number;
  export default assetId;
}
