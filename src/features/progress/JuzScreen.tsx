import { useTranslation } from 'react-i18next';
import { divisionName, pair, passageName } from '../../i18n/format';
import { oneOf, pagesOfEachJuz, unitsOf, type Unit } from '../../quran';
import { tally } from '../../revision';
import { useMushaf } from '../../state/hooks';
import { useProgressQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Unloaded } from '../common/Unloaded';
import type { ScreenProps } from '../routes';
import { masteryDetail, MasteryStar } from './MasteryStar';

/** A juz, page by page. */
export function JuzScreen({ navigation, route }: ScreenProps<'Juz'>) {
  const { t } = useTranslation();
  const { juz } = route.params;
  const mushaf = useMushaf();
  const query = useProgressQuery();
  const levels = query.data?.levels;
  const test = (unit: Unit, number: number) =>
    navigation.navigate('Span', { purpose: 'test', division: oneOf(unit, number) });
  return (
    <Screen>
      <Header
        title={divisionName(oneOf('juz', juz), mushaf)}
        subtitle={levels && masteryDetail(tally(levels, unitsOf(mushaf).juz.passage(juz)))}
        onBack={() => navigation.goBack()}
      />
      {levels ? (
        <Body>
          {pagesOfEachJuz(mushaf)[juz - 1]?.map((page) => {
            const counts = tally(levels, mushaf.pagePassage(page));
            const [title, detail] = [
              pair(divisionName(oneOf('page', page), mushaf), passageName(mushaf.pagePassage(page), mushaf)),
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
        <Button icon="microphone" label={t('progress.testJuz')} onPress={() => test(mushaf.style.parts, juz)} />
      </Dock>
    </Screen>
  );
}
