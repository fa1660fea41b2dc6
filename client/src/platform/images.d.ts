/** Metro turns an imported picture into the id of an asset. */
declare module "*.png" {
  const asset: number;
  export default asset;
}
