import { setStringAsync } from 'expo-clipboard';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CHECKS, type Check, type Finding } from '../../services';
import { useAppSelector, useAttempt, useServices, useToast } from '../../state/hooks';
import { Button, TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Star } from '../../ui/ornaments/Star';
import { Row, SectionTitle } from '../../ui/Row';
import { Body, Dock, Header, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import type { ScreenProps } from '../routes';
import { describeFinding, report, verdictOf, type Findings } from './report';

function CheckRow({ check, finding, running }: { check: Check; finding?: Finding; running: boolean }) {
  const { t } = useTranslation();
  const colours = useColours();
  const colour = finding?.passed ? 'accent' : 'wrong';
  const doing = running ? t(`selfCheck.doing.${check}`) : undefined;
  return (
    <Row
      title={t(`selfCheck.checks.${check}`)}
      detail={finding ? describeFinding(finding) : doing}
      leading={
        <Star size={40} fill={finding ? `${colour}Wash` : 'page'}>
          {running && <ActivityIndicator color={colours.accent} />}
          {finding && <Icon name={finding.passed ? 'check' : 'close'} colour={colour} size={18} strokeWidth={2.25} />}
        </Star>
      }
      trailing={
        finding && (
          <Text variant="label" colour={colour}>
            {verdictOf(finding)}
          </Text>
        )
      }
    />
  );
}

export function SelfCheckScreen({ navigation }: ScreenProps<'SelfCheck'>) {
  const { t } = useTranslation();
  const { page, rule } = useColours();
  const { selfCheck } = useServices();
  const attempt = useAttempt();
  const show = useToast();
  const model = useAppSelector(({ downloads }) => downloads.words);
  const [findings, setFindings] = useState<Findings>();
  const run = useRef<AbortController>(null);
  useEffect(() => () => run.current?.abort(), []);

  const running = findings && CHECKS.find((check) => !findings[check]);
  const failures = CHECKS.filter((check) => findings?.[check]?.passed === false).length;
  const text = findings && !running ? report(findings, model) : undefined;

  function start() {
    run.current = new AbortController();
    setFindings({});
    attempt(
      selfCheck({
        notification: { title: t('reminder.title'), body: t('selfCheck.notification') },
        signal: run.current.signal,
        onFinding: (check, finding) => setFindings((earlier) => ({ ...earlier, [check]: finding })),
      }),
    );
  }

  async function copy(words: string) {
    const isCopied = await setStringAsync(words);
    show(t(isCopied ? 'selfCheck.copied' : 'selfCheck.notCopied'), !isCopied);
  }

  function summary() {
    if (running) return t(`selfCheck.doing.${running}`);
    if (!findings) return t('selfCheck.intro');
    return failures ? t('selfCheck.someFailed', { count: failures }) : t('selfCheck.allPassed');
  }

  return (
    <Screen>
      <Header
        title={t('selfCheck.title')}
        onBack={() => navigation.goBack()}
        trailing={text && <TextButton icon="retry" label={t('selfCheck.again')} onPress={start} />}
      />
      <Body>
        {CHECKS.map((check) => (
          <CheckRow key={check} check={check} finding={findings?.[check]} running={check === running} />
        ))}
        {text && (
          <>
            <SectionTitle title={t('selfCheck.report')} />
            <Text selectable variant="caption" style={[styles.report, { backgroundColor: page, borderColor: rule }]}>
              {text}
            </Text>
          </>
        )}
      </Body>
      <Dock>
        <Text role="status" aria-live="polite" variant="detail" colour="muted" centred>
          {summary()}
        </Text>
        {text ? (
          <Button label={t('selfCheck.copy')} onPress={() => attempt(copy(text))} />
        ) : (
          <Button label={t('selfCheck.start')} busy={Boolean(running)} onPress={start} />
        )}
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  report: { marginTop: space.md, padding: space.md, borderWidth: 1, borderRadius: size.radius },
});
