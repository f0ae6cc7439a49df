// São Paulo skipped midnight on 2017-10-15 and 2018-11-04. Kiritimati is UTC+14.
export const TIME_ZONES = [
  "America/Sao_Paulo",
  "Europe/Berlin",
  "Asia/Seoul",
  "Pacific/Kiritimati",
];

export function describeInTimeZones(defineTests) {
  describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests();
  });
}
