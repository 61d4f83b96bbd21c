// Every function here takes a workshop's calendar together with its zone, as `calendarOf` gives it.
import { DAY, HOUR, MINUTE, toMillis } from "./time.js";
import { addDays, dayOf, fromWallClock, utcDayOf } from "./zones.js";

/** `days` are ISO weekdays: 1 is Monday and 7 is Sunday. */
export const DEFAULT_CALENDAR = {
	days: [1, 2, 3, 4, 5],
	opens: "08:00",
	closes: "17:00",
	closed_days: [],
};

export const WHOLE_HOURS = Array.from({ length: 24 }, (_, hour) => `${hour}:00`.padStart(5, "0"));

export const calendarOf = ({ calendar, time_zone }) => ({
	...DEFAULT_CALENDAR,
	...calendar,
	time_zone,
});

export const isWorkingDay = (day, calendar) =>
	calendar.days.includes(new Date(day).getUTCDay() || 7) && !calendar.closed_days.includes(day);

export function addWorkingDays(day, count, calendar) {
	let reached = day;

	for (let left = count; left > 0;) {
		reached = addDays(reached, 1);
		if (isWorkingDay(reached, calendar)) left -= 1;
	}

	return reached;
}

export const nextWorkingDay = (day, calendar) => addWorkingDays(day, 1, calendar);

/** How long after midnight a time such as "08:30" is. */
export const sinceMidnight = (time) => time.slice(0, 2) * HOUR + time.slice(3) * MINUTE;

const openingTime = (day, calendar) => timeOn(day, calendar.opens, calendar);

/** Also what a promise means when it is a bare date. */
export const closingTime = (day, calendar) => timeOn(day, calendar.closes, calendar);

export const timeOn = (day, time, calendar) =>
	fromWallClock(Date.parse(day) + sinceMidnight(time), calendar.time_zone);

/** The times that a deadline is likeliest to have: each whole hour while open, and closing time. */
export function workingHours({ opens, closes }) {
	return [...WHOLE_HOURS.filter((time) => time >= opens && time < closes), closes];
}

export const workingTimeBetween = (from, to, calendar) =>
	workingClock(from, calendar).readingAt(to);

/**
 * A clock that reads 0 at `start` and runs only while the workshop is open, in milliseconds.
 * It keeps the working days that it has met, so one clock serves many readings cheaply. Without
 * a calendar it never stops.
 */
export function workingClock(start, calendar) {
	const upcoming = calendar ? shiftsFrom(toMillis(start), calendar) : endlessShift(toMillis(start));
	const shifts = [upcoming.next().value];

	function firstShiftThat(reaches) {
		while (!reaches(shifts.at(-1))) shifts.push(upcoming.next().value);

		let [low, high] = [0, shifts.length - 1];
		while (low < high) {
			const middle = (low + high) >> 1;
			if (reaches(shifts[middle])) high = middle;
			else low = middle + 1;
		}

		return shifts[low];
	}

	/** The shift that is running at `instant`, or else the next one. */
	const shiftAt = (instant) => firstShiftThat(({ closes }) => closes >= toMillis(instant));

	function readingAt(instant) {
		const { opens, workedBefore } = shiftAt(instant);
		return workedBefore + Math.max(0, toMillis(instant) - opens);
	}

	/** The first instant at which the clock shows `reading`: a closing time, not the next opening. */
	function instantAt(reading) {
		const { opens, workedBefore } = firstShiftThat(
			(shift) => shift.workedBefore + shift.closes - shift.opens >= reading,
		);
		return opens + reading - workedBefore;
	}

	return { shiftAt, readingAt, instantAt };
}

/** Each working day's opening hours, without end. The first is cut to begin at `start`. */
function* shiftsFrom(start, calendar) {
	let workedBefore = 0;

	for (let midnight = Date.parse(dayOf(start, calendar.time_zone)); ; midnight += DAY) {
		const day = utcDayOf(midnight);
		if (!isWorkingDay(day, calendar)) continue;

		const opens = Math.max(start, openingTime(day, calendar));
		const closes = closingTime(day, calendar);
		if (closes <= opens) continue;

		yield { opens, closes, workedBefore };
		workedBefore += closes - opens;
	}
}

function* endlessShift(start) {
	yield { opens: start, closes: Infinity, workedBefore: 0 };
}
