import { Component } from "react";
import { t } from "../../locales/i18n";
import EmptyState from "../ui/EmptyState";

export default class ErrorBoundary extends Component {
	state = { error: null };

	static getDerivedStateFromError = (error) => ({ error });

	render() {
		if (!this.state.error) return this.props.children;
		return (
			<EmptyState
				icon="alert-circle-outline"
				title={t("This screen failed")}
				text={this.state.error.message}
				action={{ label: t("Try again"), onPress: () => this.setState({ error: null }) }}
			/>
		);
	}
}
