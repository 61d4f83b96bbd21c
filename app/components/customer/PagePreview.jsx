import Icon from "../ui/Icon";
import { Panel, Row, Stack } from "../ui/Layout";
import Text from "../ui/Text";

const STEP_ICONS = {
	done: "checkmark-circle",
	current: "radio-button-on",
	ahead: "ellipse-outline",
	passed: "remove-circle-outline",
};

/** All that the customer's page says, in its own words. */
export default function PagePreview({ page }) {
	const { question, note } = page;

	return (
		<Panel testID="page-preview">
			<Stack gap="none">
				<Text bold>{[page.workshop, page.phone].filter(Boolean).join(" · ")}</Text>
				<Text>{[page.order, page.title].filter(Boolean).join(" · ")}</Text>
				<Text bold size="lead">
					{page.standing}
				</Text>
				{page.promise ? <Text>{page.promise}</Text> : null}
			</Stack>

			{question ? (
				<Part
					heading={question.heading}
					lines={[question.text, question.answer?.text, question.answer?.message]}
					files={question.files}
				/>
			) : null}

			<Stack gap="xs">
				{page.steps.map(({ name, state, label }) => (
					<Row key={name}>
						<Icon
							name={STEP_ICONS[state]}
							tone={["done", "current"].includes(state) ? "brand" : "muted"}
						/>
						<Text bold={state === "current"}>{name}</Text>
						<Text size="small" tone="muted">
							{label}
						</Text>
					</Row>
				))}
			</Stack>

			{note ? <Part heading={note.heading} lines={[note.text, note.date]} /> : null}
			{page.files.length > 0 && <Part files={page.files} />}
		</Panel>
	);
}

function Part({ heading, lines = [], files = [] }) {
	const text = lines.filter(Boolean).join("\n");

	return (
		<Stack gap="xs">
			{heading ? <Text bold>{heading}</Text> : null}
			{text ? <Text>{text}</Text> : null}
			{files.map(({ id, filename, is_picture: isPicture }) => (
				<Row key={id}>
					<Icon name={isPicture ? "image-outline" : "document-outline"} />
					<Text>{filename}</Text>
				</Row>
			))}
		</Stack>
	);
}
