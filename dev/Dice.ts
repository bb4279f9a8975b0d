import { hash } from 'node:crypto';

/** Random choices that come out the same for the same seed. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  /** Both ends can come up. */
  between(least: number, most: number): number {
    this.throws += 1;
    const random = hash(
      'sha256',
      `${this.seed} ${this.throws}`,
      'buffer',
    ).readUInt32BE();
    return least + (random % (most - least + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[this.between(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('There is nothing to pick from');
    }
    return item;
  }

  /** Replaces each `#` with a digit and each `?` with a letter. */
  fill(pattern: string): string {
    return pattern
      .replace(/#/g, () => String(this.between(0, 9)))
      .replace(/\?/g, () => this.pick([...'ABCDEFGHJKLMNPRSTUVWXYZ']));
  }
}
