export class FakeMealRecommender {}
