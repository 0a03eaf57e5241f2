// Metro resolves these files to asset modules, which expo-asset and image props accept.
declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pbf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}
