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

// These stand alone, and Intl lowercases them in five of the languages.
const CAPITALIZED_FORMATS = ["full", "monthAndYear", "month", "weekday"];

const TIME_FORMATS = {
  hour: { hour: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
};

/** Days and times have no time zone, so they are parsed and formatted as UTC. */
export function createFormatters({
  localeTag,
  getUses24hourClock,
  temperatureUnit,
}) {
  // Constructing an Intl formatter is slow on Hermes.
  const dateFormatters = {};
  let numberFormatter;

  function formatInstant(isoInstant, options) {
    const cacheKey = JSON.stringify(options);
    dateFormatters[cacheKey] ??= new Intl.DateTimeFormat(localeTag, {
      ...options,
      timeZone: "UTC",
    });
    return dateFormatters[cacheKey].format(new Date(isoInstant));
  }

  function formatDay(day, formatName = "long") {
    const text = formatInstant(`${day}T12:00:00Z`, DAY_FORMATS[formatName])
      // Russian's abbreviation for "year" must not wrap onto a line of its own.
      .replace(" г.", "\u00a0г.");
    if (!CAPITALIZED_FORMATS.includes(formatName)) return text;
    return text[0].toUpperCase() + text.slice(1);
  }

  function formatTime(time, formatName = "time") {
    const options = { ...TIME_FORMATS[formatName] };
    const uses24hourClock = getUses24hourClock();
    if (uses24hourClock !== null)
      options.hourCycle = uses24hourClock ? "h23" : "h12";
    return formatInstant(`2024-01-01T${time}:00Z`, options);
  }

  return {
    formatTime,
    formatDay,
    formatMonth: (month, formatName = "monthAndYear") =>
      formatDay(`${month}-01`, formatName),
    // 2024-01-01 is a Monday.
    formatWeekday: (weekday, formatName = "weekday") =>
      formatDay(`2024-01-0${weekday}`, formatName),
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
