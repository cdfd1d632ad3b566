import { StyleSheet, View } from 'react-native';
import EventBlock from './EventBlock.js';

export const BAR_LANE_HEIGHT = 18;

/** Draws the bars of layOutBars over a row of `days`, starting `top` points down. A bar that continues has a square end. */
export default function EventBars({ bars, days, members, top }) {
  const getPercent = (dayCount) => `${(dayCount / days.length) * 100}%`;
  return bars.map(({ occurrence, from, to, laneIndex }) => (
    <View
      key={occurrence.key}
      aria-hidden
      style={[
        styles.bar,
        { top: top + laneIndex * BAR_LANE_HEIGHT, left: getPercent(from), width: getPercent(to - from) },
      ]}
    >
      <EventBlock
        event={occurrence.event}
        members={members}
        style={[
          StyleSheet.absoluteFill,
          occurrence.startDate < days[0].date ? styles.openStart : styles.closedStart,
          occurrence.endDate > days.at(-1).date ? styles.openEnd : styles.closedEnd,
        ]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: BAR_LANE_HEIGHT - 2, pointerEvents: 'none' },
  closedStart: { marginLeft: 1 },
  closedEnd: { marginRight: 1 },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
