const LARGEST_LAYER = 200;

/**
 * A Map that is cheap to copy. Copies share what is settled, and each keeps its own changes in a
 * layer on top. Copying 10,000 rides at every tap would stall a board with garbage collection.
 */
export default class LayeredMap {
  #settled = new Map();
  // A deleted key is here with no value.
  #layer = new Map();
  size = 0;

  #whole() {
    if (this.#layer.size === 0) return this.#settled;
    this.#settled = new Map(this.#settled);
    for (const [key, value] of this.#layer) {
      if (value === undefined) this.#settled.delete(key);
      else this.#settled.set(key, value);
    }
    this.#layer.clear();
    return this.#settled;
  }

  copy() {
    const copy = new LayeredMap();
    copy.#settled = this.#layer.size > LARGEST_LAYER ? this.#whole() : this.#settled;
    copy.#layer = new Map(this.#layer);
    copy.size = this.size;
    return copy;
  }

  get(key) {
    return (this.#layer.has(key) ? this.#layer : this.#settled).get(key);
  }

  has(key) {
    return this.get(key) !== undefined;
  }

  set(key, value) {
    this.size += Number(value !== undefined) - Number(this.has(key));
    this.#layer.set(key, value);
  }

  delete(key) {
    this.set(key, undefined);
  }

  keys() {
    return this.#whole().keys();
  }

  values() {
    return this.#whole().values();
  }
}
