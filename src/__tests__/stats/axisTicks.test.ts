import { computeAxisTicks } from '../../components/charts/axisTicks';

test.each([
  [
    [596, 628],
    [580, 600, 620, 640],
  ],
  [
    [-3, 8],
    [-5, 0, 5, 10],
  ],
  [
    [30.2, 30.4],
    [30, 31],
  ],
  [
    [600, 600],
    [599, 600],
  ],
])('the values %j get the whole-number ticks %j', (values, ticks) => {
  expect(computeAxisTicks(values, 1)).toEqual(ticks);
});
