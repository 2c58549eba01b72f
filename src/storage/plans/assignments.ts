import { localDay } from '../../platform/local-time';
import { rangeOf, type Passage } from '../../quran';
import type { Assignment, Portion } from '../../revision';
import type { Store } from '../store';
import { planOn } from './chosen';

type Target = Pick<Portion, 'id' | 'part' | 'passages' | 'planned'>;

const asJson = (passages: readonly Passage[]) => JSON.stringify(passages.map(rangeOf));

/** Today's work, set by hand. */
export class Assignments {
  constructor(private readonly store: Store) {}

  /** It stays from day to day until it is recited or removed. Adding it twice adds it once. */
  add(passage: Passage): Promise<void> {
    const added = { day: this.today(), part: 'added', ranges: asJson([passage]) } as const;
    return this.store.change(async (trx) => {
      const same = trx
        .selectFrom('assignment')
        .select('id')
        .where((eb) => eb.and(added));
      const id = (await same.executeTakeFirst())?.id ?? this.store.newId();
      await trx
        .replaceInto('assignment')
        .values({ ...added, id, planKind: null, planned: '[]', status: 'set' })
        .execute();
    });
  }

  /** With its `planned` passages, it is the plan's own portion again. */
  change(portion: Target, passages: Passage[]): Promise<void> {
    return this.setStatus({ ...portion, passages }, 'set');
  }

  setStatus({ id, part, passages, planned }: Target, status: Assignment['status']): Promise<void> {
    const day = this.today();
    return this.store.change(async (trx) => {
      if (status === 'set' && asJson(passages) === asJson(planned)) {
        await trx.deleteFrom('assignment').where('day', '=', day).where('id', '=', id).execute();
        return;
      }
      const planKind = part === 'added' ? null : (await planOn(trx, day)).kind;
      await trx
        .replaceInto('assignment')
        .values({ day, id, planKind, part, ranges: asJson(passages), planned: asJson(planned), status })
        .execute();
    });
  }

  private today() {
    return localDay(this.store.now());
  }
}
