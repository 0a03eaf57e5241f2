// The package's entry point needs a DOM and bundles every symbology, so single encoders are imported.
declare module 'jsbarcode/bin/barcodes/*' {
  export default class LinearEncoder {
    /** `flat` makes an EAN encoder return one module string in place of five sections. */
    constructor(data: string, options: { flat: true });
    /** `data` has one character per module: `1` for a bar, `0` for a space. */
    encode(): { data: string };
  }
}
