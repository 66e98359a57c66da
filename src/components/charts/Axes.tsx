import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/scheme';

import { ChartLabel } from './ChartLabel';
import { TICK_ROW, TITLE_ROW, type PlotArea } from './plotArea';

export { plotArea } from './plotArea';

export function Axes({ area, title }: { area: PlotArea; title: string }) {
  const { x, y, left, right, bottom, levels, stops } = area;
  const grid = levels.map(({ value }) => `M${left} ${y(value)}H${right}`).join('');
  return (
    <>
      <Path d={grid} stroke={usePalette().divider} strokeWidth={0.5} />
      {levels.map(({ labelY, text }, index) => (
        <ChartLabel key={index} x={left - 4} y={Math.round(labelY) + 4} text={text} anchor="end" />
      ))}
      {stops.map(({ value, text }, index) => (
        <ChartLabel key={index} x={Math.round(x(value))} y={bottom + TICK_ROW} text={text} />
      ))}
      <ChartLabel x={(left + right) / 2} y={bottom + TICK_ROW + TITLE_ROW - 3} text={title} />
    </>
  );
}
