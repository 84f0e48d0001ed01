import {
  addDays,
  formatDate,
  formatTemperatureValue,
  READING_HISTORY_DAYS,
  type ReadingHistory,
} from '@sidetowel/shared';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';
import { Typography } from '../../components/Typography';
import { useColors } from '../../hooks/useColors';
import { useUser } from '../../hooks/useUser';
import { FONTS, TYPE_SCALE } from '../../theme/tokens';
import {
  calculateChartGeometry,
  listAxisTemperatures,
  type ChartPoint,
  type LimitBand,
} from './chart-geometry';

const CHART_HEIGHT = 180;
const AXIS_WIDTH = 48;
const AXIS_LABEL_GAP = 6;
const POINT_RADIUS = 3;
const OUT_OF_RANGE_RADIUS = 4.5;
const SELECTION_RADIUS = 8;

function BandShape({ band: { left, right, top, bottom, limitYs } }: { band: LimitBand }) {
  const colors = useColors();
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill={colors['safe-tint']}
      />
      {limitYs.map((y, index) => (
        <Line
          key={index}
          x1={left}
          x2={right}
          y1={y}
          y2={y}
          stroke={colors.safe}
          strokeDasharray="4 4"
        />
      ))}
    </>
  );
}

function PointShape({
  point: { x, y, reading },
  isSelected,
}: {
  point: ChartPoint;
  isSelected: boolean;
}) {
  const colors = useColors();
  const color = reading.outOfRange ? colors.danger : colors.stripe;
  return (
    <>
      {isSelected && <Circle cx={x} cy={y} r={SELECTION_RADIUS} fill={color} opacity={0.25} />}
      <Circle
        cx={x}
        cy={y}
        r={reading.outOfRange ? OUT_OF_RANGE_RADIUS : POINT_RADIUS}
        fill={reading.corrected ? colors.surface : color}
        stroke={color}
      />
    </>
  );
}

function Plot({ history, width }: { history: ReadingHistory; width: number }) {
  const colors = useColors();
  const { tempUnit } = useUser();
  const geometry = calculateChartGeometry(
    history,
    width - AXIS_WIDTH - SELECTION_RADIUS,
    CHART_HEIGHT,
  );
  const linePoints = geometry.points.filter(point => !point.reading.corrected);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {listAxisTemperatures(history, geometry, TYPE_SCALE.micro.lineHeight).map(fahrenheit => (
        <Text
          key={fahrenheit}
          x={AXIS_WIDTH - AXIS_LABEL_GAP}
          y={geometry.getY(fahrenheit)}
          textAnchor="end"
          alignmentBaseline="middle"
          fontFamily={FONTS.bold}
          fontSize={TYPE_SCALE.micro.size}
          fill={colors.steel}
        >
          {`${formatTemperatureValue(fahrenheit, tempUnit)}°`}
        </Text>
      ))}
      <G transform={`translate(${AXIS_WIDTH} 0)`}>
        {geometry.bands.map((band, index) => (
          <BandShape key={index} band={band} />
        ))}
        {linePoints.length > 1 && (
          <Polyline
            points={linePoints.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.stripe}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
        {geometry.points.map(point => (
          <PointShape
            key={point.reading.runId}
            point={point}
            isSelected={point.reading.runId === history.selectedReading.runId}
          />
        ))}
      </G>
    </Svg>
  );
}

/** Readings over time against their limits. A corrected reading is hollow and off the line. */
export function ReadingChart({ history }: { history: ReadingHistory }) {
  const [width, setWidth] = useState(0);
  const axisDates = [history.from, addDays(history.from, READING_HISTORY_DAYS / 2), history.to];
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${READING_HISTORY_DAYS} days of readings. Each is listed below.`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height: CHART_HEIGHT }}>
        {width > 0 && <Plot history={history} width={width} />}
      </View>
      <View
        className="flex-row justify-between border-t border-seam pt-1"
        style={{ marginLeft: AXIS_WIDTH, marginRight: SELECTION_RADIUS }}
      >
        {axisDates.map(date => (
          <Typography key={date} variant="micro" color="steel">
            {formatDate(date, 'short')}
          </Typography>
        ))}
      </View>
    </View>
  );
}
