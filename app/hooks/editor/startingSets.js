import { newField, newStage } from "./boardForm";

/** Each trade's usual stages, their hours and its obvious fields, in the user's language. */
export function startingSets(t) {
	const quantity = { label: t("Quantity"), type: "number", on_card: true };
	const material = { label: t("Material") };
	const price = { label: t("Price"), type: "number", admins_only: true };

	const set = (trade, names, hours, fields) => ({
		trade,
		stages: names.split(", ").map((name, index) => ({ name, usual_hours: `${hours[index]}` })),
		fields: [...fields, price],
	});

	return [
		set(
			t("Machine shop"),
			t("Sawing, Turning, Milling, Inspection, Delivery"),
			[4, 12, 12, 4, 4],
			[quantity, material],
		),
		set(
			t("Woodwork"),
			t("Cutting, Joinery, Sanding, Finishing, Delivery"),
			[8, 24, 8, 16, 4],
			[quantity, material],
		),
		set(
			t("Paint shop"),
			t("Preparation, Masking, Priming, Painting, Drying, Inspection"),
			[6, 2, 4, 4, 8, 1],
			[{ label: t("Colour"), on_card: true }, quantity],
		),
		set(
			t("Car repair"),
			t("Check-in, Diagnosis, Repair, Test drive, Pick-up"),
			[1, 2, 4, 1, 1],
			[
				{ label: t("Number plate"), on_card: true },
				{ label: t("Mileage"), type: "number" },
			],
		),
		set(
			t("Print shop"),
			t("Artwork, Proof, Printing, Finishing, Dispatch"),
			[4, 8, 4, 4, 2],
			[quantity, { label: t("Paper") }],
		),
		set(t("Assembly"), t("Kitting, Assembly, Testing, Packing"), [4, 16, 4, 2], [quantity]),
	];
}

/** Whether the form's stages are just what `set` put there. */
export const standsAsSet = (stages, set) => outline(stages) === outline(set.stages);

const outline = (stages) =>
	JSON.stringify(
		stages.map((stage) => [stage.name, stage.usual_hours, ...(stage.assignee_ids ?? [])]),
	);

/** The form's values with `set` in place of the stages, and of what an earlier set brought. */
export function withSet(values, set, sets) {
	const ownFields = values.fields.filter((field) => !field.isFromSet);
	const isNamed = !["", ...sets.map(({ trade }) => trade)].includes(values.name);

	return {
		name: isNamed ? values.name : set.trade,
		stages: set.stages.map(newStage),
		fields: [
			...ownFields,
			...set.fields
				.filter(({ label }) => !ownFields.some((field) => field.label === label))
				.map((field) => newField({ ...field, isFromSet: true })),
		],
	};
}
