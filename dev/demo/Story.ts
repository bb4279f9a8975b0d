import { addDays, dayOf, type Day } from '@installbay/domain/days';
import type { StartingRole } from '@installbay/domain/permissions';
import {
  contextFor,
  type Books,
  type Context,
  type Person,
} from '../../server/context';
import { startOfDay } from '../../server/database/dayBounds';
import { Dice } from '../Dice';
import type { Business } from './types';

const HOUR = 3_600_000;

export type Cast = Record<StartingRole, Person[]>;

interface Scene {
  moment: Date;
  person: Person;
  act(context: Context): Promise<unknown>;
}

/** Collects what people did and when, then runs it in order of time through the real actions. */
export class Story {
  readonly dice = new Dice(1);
  private readonly scenes: Scene[] = [];

  constructor(
    private readonly books: Books,
    readonly cast: Cast,
    readonly business: Business,
  ) {}

  /** Day 0 is today, and day -1 yesterday. */
  day(offset: number): Day {
    return addDays(dayOf(new Date(), this.books.company.timeZone), offset);
  }

  /** Hour 10.5 is 10:30 on the company's clock. */
  moment(day: number, hour: number): Date {
    return new Date(
      Date.parse(startOfDay(this.day(day), this.books.company.timeZone)) +
        hour * HOUR,
    );
  }

  someone(role: StartingRole): Person {
    return this.dice.pick(this.cast[role]);
  }

  /** A scene may add later ones. */
  at(moment: Date, person: Person, act: Scene['act']): void {
    this.scenes.push({ moment, person, act });
    this.scenes.sort(
      (one, other) => one.moment.getTime() - other.moment.getTime(),
    );
  }

  /** A scene that is dropped if its day is still to come. */
  untilToday(
    day: number,
    hour: number,
    role: StartingRole,
    act: Scene['act'],
  ): void {
    if (day <= 0) {
      this.at(this.moment(day, hour), this.someone(role), act);
    }
  }

  async play(): Promise<void> {
    for (let scene = this.scenes.shift(); scene; scene = this.scenes.shift()) {
      // Seeding at dawn must not record this morning's work as done in the future.
      const now = new Date(Math.min(scene.moment.getTime(), Date.now()));
      await scene.act(contextFor(this.books, scene.person, now));
    }
  }
}
