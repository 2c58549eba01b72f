import { i18n } from '../../i18n';
import { shallowEqual } from 'react-redux';
import { wordKey, wordOfKey, wordText, type WordKey } from '../../quran';
import type { SittingRunner } from '../../recording';
import type { LiveMistake, PageState } from '../../sitting';
import type { LiveLooks, Look } from '../mushaf/looks';

type Faults = Pick<Look, 'mark' | 'label' | 'extraBefore' | 'extraAfter'>;

const spoken = (mark: 'wrong' | 'missed' | 'extra' | 'prompted', word: string): string =>
  i18n.t('marks.spoken', { mark: i18n.t(`marks.${mark}`), word });

const faultsOfList = new WeakMap<readonly LiveMistake[], Map<WordKey, Faults>>();

function faultsByWord(mistakes: readonly LiveMistake[]): Map<WordKey, Faults> {
  const known = faultsOfList.get(mistakes);
  if (known) return known;
  const faults = new Map<WordKey, Faults>();
  const added = new Map<WordKey, (string | null)[]>();
  for (const mark of mistakes) {
    const key = wordKey({ ...mark, wordIndex: Math.max(1, mark.wordIndex) });
    const here = faults.get(key) ?? {};
    faults.set(key, here);
    if (mark.type === 'extra') {
      const words = [...(added.get(wordKey(mark)) ?? []), mark.heard];
      added.set(wordKey(mark), words);
      here[mark.wordIndex === 0 ? 'extraBefore' : 'extraAfter'] = {
        count: words.length,
        label: spoken('extra', words.join(' ')),
      };
    } else if (mark.type !== 'ok') {
      here.mark = mark.type;
      here.label = spoken(mark.type, wordText(mark));
    }
  }
  faultsOfList.set(mistakes, faults);
  return faults;
}

/** A page that is kept hidden shows no marks either. */
function lookOfWord(page: PageState, key: WordKey, reveal: boolean): Look | undefined {
  const passed =
    page.heard.has(key) || (key < page.passedBefore && key > wordKey({ ...page.span.start, wordIndex: 0 }));
  const faults = reveal && (faultsByWord(page.mistakes).get(key) ?? faultsByWord(page.earlierMistakes).get(key));
  const prompted = page.prompted.has(key);
  if (!passed && !faults && !prompted) return undefined;
  return {
    passed,
    ...((reveal || prompted) && { hidden: false }),
    ...(prompted && { mark: 'prompted', prompted, label: spoken('prompted', wordText(wordOfKey(key))) }),
    ...faults,
  };
}

/** Each word watches its own look, so a chunk of audio redraws only what it changed. */
export function liveLooksOf(runner: SittingRunner): LiveLooks {
  const looks = new Map<WordKey, Look | undefined>();
  return {
    subscribe(onChange) {
      let { page } = runner.state;
      return runner.subscribe(() => {
        if (page === runner.state.page) return;
        page = runner.state.page;
        onChange();
      });
    },
    lookAt(key) {
      const { page, options } = runner.state;
      const look = page ? lookOfWord(page, key, options.revealAsIRecite) : undefined;
      if (!shallowEqual(look, looks.get(key))) looks.set(key, look);
      return looks.get(key);
    },
  };
}
