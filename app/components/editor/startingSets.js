/** Each is a trade and its usual stages, in the user's language. */
export const startingSets = (t) =>
	[
		[t("Machine shop"), t("Sawing, Turning, Milling, Inspection, Delivery")],
		[t("Woodwork"), t("Cutting, Joinery, Sanding, Finishing, Delivery")],
		[t("Paint shop"), t("Preparation, Masking, Priming, Painting, Drying, Inspection")],
		[t("Car repair"), t("Check-in, Diagnosis, Waiting for parts, Repair, Test drive, Pick-up")],
		[t("Print shop"), t("Artwork, Proof, Printing, Finishing, Dispatch")],
		[t("Assembly"), t("Kitting, Assembly, Testing, Packing")],
	].map(([trade, stages]) => ({ trade, stages: stages.split(", ") }));
