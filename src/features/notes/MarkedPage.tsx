import { useCallback, useMemo, type Ref } from 'react';
import { View } from 'react-native';
import { surahsOf } from '../../quran';
import { useMushaf } from '../../state/hooks';
import { useColours } from '../../ui/use-theme';
import { PAGE_MARGIN, pageGeometry } from '../mushaf/geometry';
import type { LookOf } from '../mushaf/looks';
import { MushafPage } from '../mushaf/MushafPage';
import type { Parts, SittingReview } from '../result/sitting-review';
import { useMarkedLooks } from '../result/use-marked-looks';

interface Props {
  ref: Ref<View>;
  number: number;
  width: number;
  parts: Parts;
  marks: SittingReview;
}

const ignore = () => undefined;

/** One page as it is printed, with a note's marks, to be made into a picture. */
export function MarkedPage({ ref, number, width, parts, marks }: Props) {
  const mushaf = useMushaf();
  const onPage = useMemo(() => marks.page(0), [marks]);
  const marked = useMarkedLooks({ marks: onPage, selected: undefined, onTap: ignore, onHold: ignore });
  const lookOf = useCallback<LookOf>((item) => ({ ...marked(item), onPress: undefined }), [marked]);
  const geometry = useMemo(() => pageGeometry(width - 2 * PAGE_MARGIN, mushaf.style), [width, mushaf]);
  const surahs = useMemo(() => parts.flatMap(({ passage }) => surahsOf(passage)), [parts]);
  return (
    // Android would otherwise leave out a view that only holds another, and there would be nothing to capture.
    <View ref={ref} collapsable={false} style={{ width, backgroundColor: useColours().ground }}>
      <MushafPage mushaf={mushaf} page={mushaf.page(number)} geometry={geometry} surahs={surahs} lookOf={lookOf} />
    </View>
  );
}
