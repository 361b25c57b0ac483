const padNumber = (value) => String(value).padStart(2, '0');

/** Returns the calendar date of `date` in the device's time zone, as `YYYY-MM-DD`. */
export function toLocalDateKey(date) {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the start of the `YYYY-MM-DD` date in the device's time zone. */
export function fromLocalDateKey(dateKey) {
  const [year, month, day] = dateKey.split('-').map(Number);
  return new Date(year, month - 1, day);
}

/** Returns the start of the local day `dayCount` days after `date`, also across a daylight-saving change. */
export function addLocalDays(date, dayCount) {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayCount);
}
