import { array, count, id, instant, named, object, text } from "../http/shapes.js";
import { planName, planShape } from "../plans/shapes.js";
import { memberShape } from "../team/shapes.js";

export const workshopShape = named("Workshop", {
	id,
	name: text,
	phone: text.describe("Shown to customers"),
	time_zone: text,
	zone_data: text.describe("The zone's offsets, in moment-timezone's packed form"),
	calendar: object({
		days: array(count).describe("1 is Monday and 7 is Sunday"),
		opens: text,
		closes: text,
		closed_days: array(text),
	}),
	created_at: instant,
	plan: planName,
	trial_ends_at: instant,
	pro_expires_at: instant.nullable(),
	max_boards: count,
	max_seats: count,
	plan_status: planShape,
	people: array(memberShape).describe("Former members too, whose names stay on history"),
});

export const placeShape = object({
	time_zone: text,
	utc_offset: count.describe("In minutes, at present"),
	country_names: array(text).describe("In the language that was asked for, and in English"),
	cities: array(text).describe("The largest first"),
});
