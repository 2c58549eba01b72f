import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { surahName } from '../../i18n/format';
import { wholeSurah } from '../../quran';
import { tally } from '../../revision';
import { useProgressQuery, useScoresQuery } from '../../state/queries';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { SectionTitle } from '../../ui/Row';
import { Dock, Header, Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { RecitationList } from '../history/RecitationList';
import type { ScreenProps } from '../routes';
import { masteryDetail, MasteryStar } from './MasteryStar';
import { ScoreChart } from './ScoreChart';

export function SurahScreen({ navigation, route }: ScreenProps<'Surah'>) {
  const { t } = useTranslation();
  const { surah } = route.params;
  const levels = useProgressQuery().data?.levels;
  const counts = levels === undefined ? undefined : tally(levels, wholeSurah(surah));
  const { data: scores } = useScoresQuery(surah);
  return (
    <Screen>
      <Header
        title={surahName(surah)}
        subtitle={counts && masteryDetail(counts)}
        onBack={() => navigation.goBack()}
        trailing={counts && <MasteryStar number={surah} size={46} counts={counts} />}
      />
      <RecitationList
        surah={surah}
        header={
          <View style={{ paddingHorizontal: space.gutter }}>
            {scores && scores.length > 0 && (
              <>
                <SectionTitle title={t('progress.scores')} />
                <ScoreChart scores={scores} />
              </>
            )}
            <SectionTitle title={t('progress.recitations')} />
          </View>
        }
        empty={<Message icon="progress" title={t('progress.surahEmpty')} detail={t('progress.surahEmptyDetail')} />}
      />
      <Dock>
        <Button
          icon="microphone"
          label={t('progress.testSurah')}
          onPress={() => navigation.navigate('Range', { purpose: 'test', surah })}
        />
      </Dock>
    </Screen>
  );
}
