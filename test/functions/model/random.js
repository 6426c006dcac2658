/** A seeded source of choices (the Park-Miller generator), so that a failure can be replayed. */
export class Random {
  static MODULUS = 2 ** 31 - 1;
  static MULTIPLIER = 48271;

  /** `seed` is a positive integer. */
  constructor(seed) {
    // Consecutive seeds would otherwise start with nearly equal values.
    this.state = (seed * 2654435761) % Random.MODULUS;
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  pickInteger(min, max) {
    this.state = (this.state * Random.MULTIPLIER) % Random.MODULUS;
    return min + Math.floor((this.state / Random.MODULUS) * (max - min + 1));
  }

  pickBoolean(truePercentage = 50) {
    return this.pickInteger(1, 100) <= truePercentage;
  }

  /** Returns undefined for an empty list. */
  pickItem(items) {
    return items[this.pickInteger(0, items.length - 1)];
  }

  /** Returns a version 4 UUID. */
  pickUuid() {
    const pickHex = (length) =>
      Array.from({ length }, () => this.pickInteger(0, 15).toString(16)).join('');
    return `${pickHex(8)}-${pickHex(4)}-4${pickHex(3)}-8${pickHex(3)}-${pickHex(12)}`;
  }
}
