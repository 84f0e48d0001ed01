import { calculateChartGeometry, listAxisTemperatures } from './chart-geometry';

const WIDTH = 300;
const HEIGHT = 100;

/** Reading `index` is at midnight, `10 * index` days into the 30-day window. */
function buildHistory(...readingFields) {
  const readings = readingFields.map((fields, index) => ({
    minTemp: null,
    maxTemp: null,
    timeZone: 'UTC',
    submittedAt: `2027-03-${index}1T00:00:00Z`,
    ...fields,
  }));
  return { from: '2027-03-01', to: '2027-03-30', readings, selectedReading: readings.at(-1) };
}

const getGeometry = history => calculateChartGeometry(history, WIDTH, HEIGHT);

test('x is proportional to the time within the window', () => {
  const { points } = getGeometry(buildHistory({ value: 1 }, { value: 2 }, { value: 3 }));
  expect(points.map(({ x }) => x)).toEqual([0, 100, 200]);
});

test('a single reading without limits is centered', () => {
  expect(getGeometry(buildHistory({ value: -4 })).points[0].y).toBe(HEIGHT / 2);
});

test('a reading over the maximum is above the band and inside the plot', () => {
  const { points, bands } = getGeometry(buildHistory({ value: 45, maxTemp: 41 }));
  expect(points[0].y).toBeGreaterThan(0);
  expect(points[0].y).toBeLessThan(bands[0].top);
});

test('a change of limits starts a new band', () => {
  const history = buildHistory(...[41, 41, 38].map(maxTemp => ({ value: 36, maxTemp })));
  expect(getGeometry(history).bands).toMatchObject([
    { left: 0, right: 200 },
    { left: 200, right: WIDTH },
  ]);
});

test('an extreme that would overlap the label of a limit is not labeled', () => {
  const history = buildHistory({ value: 30, maxTemp: 41 }, { value: 41.1, maxTemp: 41 });
  expect(listAxisTemperatures(history, getGeometry(history), 16)).toEqual([41, 30]);
});
