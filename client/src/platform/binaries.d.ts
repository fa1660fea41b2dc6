/** Metro turns an imported binary file into the id of an asset. */
declare module "*.bin" {
  const asset: number;
  export default asset;
}
