import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { number } from '../../i18n/format';
import { Icon, type IconName } from '../../ui/Icon';
import { fonts, type ColourName } from '../../ui/theme';
import { useColours } from '../../ui/use-theme';
import type { ExtraLook, Look, MarkLook } from './looks';

export const SIGNS: Record<MarkLook | 'extra', { icon: IconName; colour: ColourName }> = {
  wrong: { icon: 'close', colour: 'wrong' },
  missed: { icon: 'minus', colour: 'missed' },
  extra: { icon: 'plus', colour: 'wrong' },
  unsure: { icon: 'unsure', colour: 'muted' },
  prompted: { icon: 'prompt', colour: 'giltInk' },
  corrected: { icon: 'check', colour: 'accent' },
};

export function Sign({ mark, size }: { mark: keyof typeof SIGNS; size: number }) {
  const { icon, colour } = SIGNS[mark];
  const colours = useColours();
  // Only an outline, since it is not a mistake.
  if (mark === 'unsure') return <Icon name={icon} colour={colour} size={size} strokeWidth={2.5} />;
  return (
    <View style={[styles.centre, { width: size, height: size, borderRadius: size, backgroundColor: colours[colour] }]}>
      <Icon name={icon} colour="page" size={size * 0.75} strokeWidth={mark === 'prompted' ? 3 : 4} />
    </View>
  );
}

export const hasSigns = ({ mark, selected, endingWrong, prompted, heat }: Look): boolean =>
  Boolean(mark || selected || endingWrong || prompted || heat);

/** Everything that is drawn around a word. None of it takes up room on the line. */
export function MarkSigns({ look, fontSize, width }: { look: Look; fontSize: number; width: number }) {
  const colours = useColours();
  const { mark, selected, endingWrong, prompted, heat } = look;
  const stroke = Math.max(1.5, fontSize / 12);
  const sign = fontSize * 0.62;
  return (
    <>
      {mark === 'wrong' && (
        <View
          style={[
            styles.box,
            { backgroundColor: colours.wrongWash, borderColor: colours.wrong, borderBottomWidth: stroke },
          ]}
        />
      )}
      {mark === 'missed' && (
        <>
          <View style={[styles.box, { backgroundColor: colours.sunken }]} />
          <View style={[styles.strike, { height: stroke * 0.7, backgroundColor: colours.missed }]} />
        </>
      )}
      {mark === 'prompted' && <View style={[styles.box, { backgroundColor: colours.giltWash }]} />}
      {prompted && <View style={[styles.box, { borderColor: colours.gilt, borderWidth: stroke }]} />}
      {heat && (
        <>
          <View style={[styles.box, { backgroundColor: colours.wrong, opacity: 0.12 * heat }]} />
          <View style={[styles.centre, styles.pips, { width, gap: stroke }]}>
            {Array.from({ length: heat }, (_, pip) => (
              <View
                key={pip}
                style={{
                  width: stroke * 3,
                  height: stroke * 3,
                  borderRadius: fontSize,
                  backgroundColor: colours.wrong,
                }}
              />
            ))}
          </View>
        </>
      )}
      {selected && <View style={[styles.box, { borderColor: colours.accent, borderWidth: stroke }]} />}
      {endingWrong && (
        // Phones cannot dot one side of a border.
        <Svg aria-hidden width={width} height={stroke * 2} style={styles.dots}>
          <Line
            x1={stroke}
            x2={width}
            y1={stroke}
            y2={stroke}
            stroke={colours.giltInk}
            strokeWidth={stroke * 1.6}
            strokeLinecap="round"
            strokeDasharray={[0.01, stroke * 3]}
          />
        </Svg>
      )}
      {mark && (
        <View style={[styles.sign, { bottom: -sign * 0.3, left: (width - sign) / 2 }]}>
          <Sign mark={mark} size={sign} />
        </View>
      )}
    </>
  );
}

interface ChipProps {
  extra: ExtraLook;
  fontSize: number;
  height: number;
  /** The middle of the gap between words over which the chip is drawn. */
  x: number;
}

export function ExtraChip({ extra, fontSize, height, x }: ChipProps) {
  const colours = useColours();
  const backgroundColor = colours[extra.dismissed ? 'accent' : 'wrong'];
  const tall = fontSize * 0.8;
  const width = tall * (extra.count > 1 ? 1.9 : 1.3);
  const ring = extra.selected && { outlineColor: colours.accent, ...styles.ring };
  return (
    <>
      <View style={[styles.stem, { left: x - 0.75, height: height * 0.75, backgroundColor }]} />
      <Pressable
        role={extra.onPress ? 'button' : 'img'}
        disabled={!extra.onPress}
        aria-label={extra.label}
        onPress={extra.onPress}
        hitSlop={8}
        style={[
          styles.centre,
          styles.chip,
          { top: -tall * 0.4, left: x - width / 2, width, height: tall, backgroundColor },
          ring,
        ]}
      >
        <Icon name={extra.dismissed ? 'check' : 'plus'} colour="page" size={tall * 0.75} strokeWidth={4} />
        {extra.count > 1 && (
          <Text
            allowFontScaling={false}
            style={{ fontFamily: fonts.strong, fontSize: tall * 0.7, lineHeight: tall, color: colours.page }}
          >
            {number(extra.count)}
          </Text>
        )}
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute', top: 1, bottom: 1, left: -2, right: -2, borderRadius: 3 },
  strike: { position: 'absolute', top: '47%', left: -2, right: -2, zIndex: 1 },
  dots: { position: 'absolute', bottom: 0 },
  pips: { position: 'absolute', bottom: -1, zIndex: 1 },
  sign: { position: 'absolute', zIndex: 1 },
  stem: { position: 'absolute', top: 0, width: 1.5, borderRadius: 1, pointerEvents: 'none' },
  chip: { position: 'absolute', zIndex: 1, borderRadius: 4 },
  ring: { outlineStyle: 'solid', outlineWidth: 1.5, outlineOffset: 1 },
});
