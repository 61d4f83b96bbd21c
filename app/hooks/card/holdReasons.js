// A usual reason is stored in English, so that each reader gets it in their own language.
export const usualHoldReasons = (t) => [
	{ value: "Waiting for material", label: t("Waiting for material") },
	{ value: "Waiting for the customer", label: t("Waiting for the customer") },
	{ value: "Outside work", label: t("Outside work") },
];

export const holdWords = (t, reason) =>
	usualHoldReasons(t).find(({ value }) => value === reason)?.label ?? reason;
