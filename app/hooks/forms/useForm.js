import { useFormik } from "formik";
import { useEffect, useEffectEvent, useState } from "react";
import { check } from "../../../rules/inputs/basics.js";
import { describeProblem } from "../../locales/format";
import { t } from "../../locales/i18n";
import { newId } from "../../services/device/ids";
import { noteTouch } from "../../stores/this-station";
import { showLimit } from "../../stores/useOverlays";

const errorsOf = (problems = []) =>
	Object.fromEntries(
		[...problems].reverse().map((problem) => [problem.field, describeProblem(problem)]),
	);

/** What to `resume` with after a stale save: the merged `values`, and a line for each change. */
export const afterStaleSave = (values, changes) => ({
	values,
	problem: [
		t("Someone else saved this first. What you typed is kept. Check it and save again."),
		...changes,
	].join("\n"),
});

/**
 * A form over formik. Its values are checked by `schema`, the one that the server uses, or by
 * `read(values)`, which gives `{ value }` or `{ problems }`. A failed save keeps all that was typed.
 * A form that had closed before its save was `refused` opens on that save's `values` and `problem`.
 */
export function useForm({
	initialValues,
	schema,
	read = (values) => check(schema, values),
	onSubmit,
	refused,
}) {
	// What the form creates keeps one id over every try, so that it is created once.
	const [id] = useState(newId);
	const formik = useFormik({ initialValues, validateOnBlur: false, validateOnChange: false });

	function resume({ values, problem }) {
		formik.setValues(values);
		formik.setStatus(problem);
	}

	const resumeRefused = useEffectEvent(() => refused && resume(refused));
	useEffect(() => void resumeRefused(), []);

	function showFailure(error) {
		if (error.code === "plan_limit") showLimit(error);
		else if (error.field?.split(".")[0] in formik.values) formik.setErrors(errorsOf([error]));
		else formik.setStatus(describeProblem(error));
	}

	// formik's submitForm draws the whole form twice more before it saves.
	async function submit() {
		if (formik.isSubmitting) return;

		const { values, resetForm } = formik;
		const { value, problems } = read(values);
		formik.setStatus(null);
		formik.setErrors(errorsOf(problems));
		if (problems?.length) return;

		formik.setSubmitting(true);
		try {
			await onSubmit(value, { id, values, resetForm, resume });
		} catch (error) {
			showFailure(error);
		}
		formik.setSubmitting(false);
	}

	function set(key, value) {
		noteTouch();
		formik.setFieldValue(key, value);
		const others = Object.entries(formik.errors).filter(
			([field]) => field !== key && !field.startsWith(`${key}.`),
		);
		formik.setErrors(Object.fromEntries(others));
	}

	return {
		values: formik.values,
		errors: formik.errors,
		problem: formik.status,
		isDirty: formik.dirty,
		isBusy: formik.isSubmitting,
		submit,
		set,
		/** The props of the input for `key`. */
		field: (key) => ({
			value: formik.values[key],
			error: formik.errors[key],
			onChange: (value) => set(key, value),
		}),
	};
}
