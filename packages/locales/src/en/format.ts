export default {
  months: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
  weekdays: "Sun Mon Tue Wed Thu Fri Sat",
  groupSeparator: ",",
  decimalSeparator: ".",
  miles: "mi",
  kilometres: "km",
  litres: "L",
  megabytes: "MB",
  days: "d",
  hours: "h",
  minutes: "min",
  seconds: "s",
};
