import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/routes';
import { useProgressQuery } from '../../app/state/queries';
import { divisionName, pair, passageName } from '../../i18n/format';
import { juzPassage, pagePassage, type Unit } from '../../quran';
import { tally } from '../../revision';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Unloaded } from '../common/Unloaded';
import { masteryDetail, MasteryStar } from './MasteryStar';
import { pagesInJuz } from './PageStrip';

const one = (unit: Unit, number: number) => ({ unit, first: number, last: number });

/** A juz, page by page. */
export function JuzScreen({ navigation, route }: ScreenProps<'Juz'>) {
  const { t } = useTranslation();
  const { juz } = route.params;
  const query = useProgressQuery();
  const levels = query.data?.levels;
  const test = (unit: Unit, number: number) =>
    navigation.navigate('Span', { purpose: 'test', division: one(unit, number) });
  return (
    <Screen>
      <Header
        title={divisionName(one('juz', juz))}
        subtitle={levels && masteryDetail(tally(levels, juzPassage(juz)))}
        onBack={() => navigation.goBack()}
      />
      {levels ? (
        <Body>
          {pagesInJuz(juz).map((page) => {
            const counts = tally(levels, pagePassage(page));
            const [title, detail] = [
              pair(divisionName(one('page', page)), passageName(pagePassage(page))),
              masteryDetail(counts),
            ];
            return (
              <Row
                key={page}
                aria-label={pair(title, detail)}
                title={title}
                detail={detail}
                leading={<MasteryStar number={page} size={46} counts={counts} />}
                onPress={() => test('page', page)}
              />
            );
          })}
        </Body>
      ) : (
        <Unloaded query={query} />
      )}
      <Dock>
        <Button icon="microphone" label={t('progress.testJuz')} onPress={() => test('juz', juz)} />
      </Dock>
    </Screen>
  );
}
