import type { Product, ProductLookup } from '../../src/services/products/product-lookup';

export class FakeProductLookup implements ProductLookup {
  readonly productsByCode = new Map<string, Product>();
  readonly requestedCodes: string[] = [];
  error: Error | null = null;

  async findProduct(code: string): Promise<Product | null> {
    this.requestedCodes.push(code);
    if (this.error) throw this.error;
    return this.productsByCode.get(code) ?? null;
  }
}
