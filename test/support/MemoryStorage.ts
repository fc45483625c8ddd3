type Operation = 'getItem' | 'setItem' | 'removeItem';

export class MemoryStorage {
  values: Map<string, string>;
  /** The keys of every applied `setItem` and `removeItem`, in order. */
  mutatedKeys: string[] = [];
  failsReads = false;
  failsWrites = false;
  /** Hooks that may delay an operation or make it reject, before or after it is applied. */
  beforeOperation = async (_operation: Operation, _key: string) => {};
  afterOperation = async (_operation: Operation, _key: string) => {};

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getItem(key: string) {
    await this.beforeOperation('getItem', key);
    if (this.failsReads) {
      throw new Error(`getItem("${key}") failed`);
    }
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string) {
    return this.applyMutation('setItem', key, () => this.values.set(key, value));
  }

  removeItem(key: string) {
    return this.applyMutation('removeItem', key, () => this.values.delete(key));
  }

  getAllText() {
    return [...this.values.values()].join('\n');
  }

  private async applyMutation(operation: Operation, key: string, mutate: () => void) {
    await this.beforeOperation(operation, key);
    if (this.failsWrites) {
      throw new Error(`${operation}("${key}") failed`);
    }
    mutate();
    this.mutatedKeys.push(key);
    await this.afterOperation(operation, key);
  }
}
