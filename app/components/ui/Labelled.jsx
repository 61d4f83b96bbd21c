import { Stack } from "./Layout";
import Text from "./Text";

/** An input with its label above, and its error or hint below. */
export default function Labelled({ label, hint, error, grow, children }) {
	return (
		<Stack gap="xs" grow={grow}>
			{label ? (
				<Text size="small" tone="muted" bold>
					{label}
				</Text>
			) : null}
			{children}
			{error || hint ? (
				<Text size="small" tone={error ? "late" : "muted"} role={error ? "alert" : undefined}>
					{error || hint}
				</Text>
			) : null}
		</Stack>
	);
}
