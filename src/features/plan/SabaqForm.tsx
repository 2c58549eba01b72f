import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pair, surahName } from '../../i18n/format';
import { SURAHS } from '../../quran';
import { LARGEST_AMOUNTS, LARGEST_PASS_MARK, SABAQ_PARTS, type SabaqPart, type SabaqPlan } from '../../revision';
import { useMushaf } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { NextRow, SectionTitle } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { CountField } from './CountField';
import { amountName, measureName, type PlanUnit } from './wording';

/** What a count becomes when its unit is chosen: five lines must not turn into five pages. */
const USUAL_COUNTS: { [Part in SabaqPart]: Partial<Record<PlanUnit, number>> } = {
  sabaq: { line: 5, ayah: 5 },
  sabqi: { day: 7, page: 5 },
  manzil: { page: 5, quarter: 2 },
};

interface Props {
  plan: SabaqPlan;
  onChange: (plan: SabaqPlan) => void;
}

function PartSheet({ part, plan, onChange, onClose }: Props & { part: SabaqPart; onClose: () => void }) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const rules = plan[part];
  const largest = new Map(Object.entries(LARGEST_AMOUNTS[part]) as [PlanUnit, number][]);
  const change = (patch: Partial<SabaqPlan[SabaqPart]>) => onChange({ ...plan, [part]: { ...rules, ...patch } });
  return (
    <Sheet title={t(`plans.parts.${part}`)} onClose={onClose}>
      <Choices
        label={t('picker.measure')}
        options={[...largest.keys()].map((value) => ({ value, label: measureName(value, mushaf) }))}
        value={rules.unit}
        onChange={(unit) => unit !== rules.unit && change({ unit, count: USUAL_COUNTS[part][unit] ?? 1 })}
      />
      <CountField
        key={rules.unit}
        label={t(`plans.amountOf.${part}`)}
        first={0}
        last={largest.get(rules.unit)!}
        count={rules.count}
        onChange={(count) => change({ count })}
      />
      {part === 'sabaq' && (
        <>
          <SectionTitle title={t('goal.order')} />
          <Choices
            label={t('goal.order')}
            options={[
              { value: false, label: surahName(1) },
              { value: true, label: surahName(SURAHS.length) },
            ]}
            value={plan.fromEnd}
            onChange={(fromEnd) => onChange({ ...plan, fromEnd })}
          />
        </>
      )}
      <SectionTitle title={t('plans.passMark')} />
      {(['mistakes', 'prompts'] as const).map((kind) => (
        <CountField
          key={kind}
          label={t(`plans.${kind}`)}
          first={0}
          last={LARGEST_PASS_MARK}
          count={rules[kind]}
          onChange={(count) => change({ [kind]: count })}
        />
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function SabaqForm({ plan, onChange }: Props) {
  const { t } = useTranslation();
  const mushaf = useMushaf();
  const [open, setOpen] = useState<SabaqPart>();
  return (
    <>
      <SectionTitle title={t('plans.eachDay')} />
      {SABAQ_PARTS.map((part) => {
        const { count, mistakes, prompts } = plan[part];
        const title = t(`plans.parts.${part}`);
        const amount = t('work.named', { name: t(`plans.amountOf.${part}`), value: amountName(plan[part], mushaf) });
        const lines: string[] = count === 0 ? [t('plans.none')] : [amount, t('plans.allows', { mistakes, prompts })];
        return (
          <NextRow
            key={part}
            aria-label={lines.reduce((first, second) => pair(first, second), title)}
            title={title}
            detail={lines.join('\n')}
            onPress={() => setOpen(part)}
          />
        );
      })}
      {open && <PartSheet part={open} plan={plan} onChange={onChange} onClose={() => setOpen(undefined)} />}
    </>
  );
}
