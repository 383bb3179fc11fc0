import type { Product, ProductLookup } from '../../src/services/products/product-lookup';

export class FakeProductLookup implements ProductLookup {
  readonly productsByCode = new Map<string, Product>();
  readonly requestedCodes: string[] = [];

  async findProduct(code: string): Promise<Product | null> {
    this.requestedCodes.push(code);
    return this.productsByCode.get(code) ?? null;
  }
}
