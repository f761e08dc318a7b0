const sum = (values) => values.reduce((total, value) => total + value, 0);
const median = (values) => values.toSorted((one, other) => one - other)[Math.floor(values.length / 2)];

/** The facts that make a roster look real. Each creator is a month of `{ diamonds, liveMinutes }`, oldest first. */
export function shapeOf(creators) {
  const totalOf = (days) => sum(days.map(({ diamonds }) => diamonds));
  const quietFor = (count) =>
    creators.filter((days) => days.slice(-count).every((day) => day.liveMinutes === 0));
  const totals = creators.map(totalOf).sort((one, other) => other - one);
  const earners = creators.filter((days) => totalOf(days) >= 10_000);
  return {
    topShare: sum(totals.slice(0, Math.round(totals.length / 20))) / sum(totals),
    medianMonth: median(totals),
    earnNothing: totals.filter((total) => total === 0).length / totals.length,
    silent: quietFor(3).length / creators.length,
    silentShare: sum(quietFor(3).map(totalOf)) / sum(totals),
    dormant: quietFor(14).length / creators.length,
    bestDayShare: median(earners.map((days) => Math.max(...days.map((day) => day.diamonds)) / totalOf(days))),
  };
}
