export class FakeProductLookup {}
