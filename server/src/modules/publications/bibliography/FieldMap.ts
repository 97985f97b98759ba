/** Far above any real title. It bounds the work of converting a value, and `@string` expansion. */
export const MAX_VALUE_LENGTH = 20_000;

/** An entry's non-blank values by field name. A name can repeat. */
export class FieldMap {
  private readonly valuesByName = new Map<string, string[]>();

  add(name: string, value: string): void {
    if (value.trim() === '') return;
    const values = this.valuesByName.get(name) ?? [];
    values.push(value.trim().slice(0, MAX_VALUE_LENGTH));
    this.valuesByName.set(name, values);
  }

  getAll(...names: string[]): string[] {
    return names.flatMap((name) => this.valuesByName.get(name) ?? []);
  }

  /** Returns the value of the first of `names` that has one, or an empty string. */
  getFirst(...names: string[]): string {
    return this.getAll(...names)[0] ?? '';
  }
}
