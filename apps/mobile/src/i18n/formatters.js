const DAY_FORMATS = {
  full: { weekday: "long", year: "numeric", month: "long", day: "numeric" },
  long: { year: "numeric", month: "long", day: "numeric" },
  medium: { year: "numeric", month: "short", day: "numeric" },
  short: { weekday: "short", month: "short", day: "numeric" },
  monthAndYear: { year: "numeric", month: "long" },
  month: { month: "long" },
  shortMonth: { month: "short" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
};

/** Days and times have no time zone, so they are parsed and formatted as UTC. */
export function createFormatters({
  localeTag,
  uses24hourClock,
  temperatureUnit,
}) {
  const hour = { hour: "numeric" };
  if (uses24hourClock !== null)
    hour.hourCycle = uses24hourClock ? "h23" : "h12";
  const formats = {
    ...DAY_FORMATS,
    hour,
    time: { ...hour, minute: "2-digit" },
  };

  // Constructing an Intl formatter is slow on Hermes.
  const dateFormatters = {};
  let numberFormatter;

  function formatInstant(isoInstant, formatName) {
    dateFormatters[formatName] ??= new Intl.DateTimeFormat(localeTag, {
      ...formats[formatName],
      timeZone: "UTC",
    });
    return dateFormatters[formatName].format(new Date(isoInstant));
  }

  function formatDay(day, formatName = "long") {
    return formatInstant(`${day}T12:00:00Z`, formatName);
  }

  return {
    formatDay,
    formatMonth: (month, formatName = "monthAndYear") =>
      formatDay(`${month}-01`, formatName),
    // 2024-01-01 is a Monday.
    formatWeekday: (weekday, formatName = "weekday") =>
      formatDay(`2024-01-0${weekday}`, formatName),
    formatTime: (time, formatName = "time") =>
      formatInstant(`2024-01-01T${time}:00Z`, formatName),
    formatNumber(number) {
      if (number < 1000) return String(number);
      numberFormatter ??= new Intl.NumberFormat(localeTag);
      return numberFormatter.format(number);
    },
    formatTemperature: (celsius) =>
      temperatureUnit === "fahrenheit"
        ? `${Math.round(celsius * 1.8 + 32)}°F`
        : `${Math.round(celsius)}°C`,
  };
}
