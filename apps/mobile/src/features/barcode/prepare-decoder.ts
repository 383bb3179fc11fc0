/** iOS and Android decode barcodes natively. */
export async function prepareDecoder(): Promise<void> {}
