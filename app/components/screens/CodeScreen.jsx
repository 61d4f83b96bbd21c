import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { findByCode } from "../../stores/labels";
import Screen from "../shell/Screen";
import Loaded from "../ui/Loaded";

/** Where a label's link leads when a phone's own camera or a hand scanner reads it. */
export default function CodeScreen({ navigation, route }) {
	const { t } = useTranslation();

	return (
		<Screen title={t("Order")}>
			<Finding key={route.params.token} token={route.params.token} navigation={navigation} />
		</Screen>
	);
}

function Finding({ token, navigation }) {
	const [error, setError] = useState(null);
	const isFocused = useIsFocused();

	useEffect(() => {
		if (error || !isFocused) return;

		// `replace` takes whichever screen is on top by then.
		const open = (id) => navigation.isFocused() && navigation.replace("Card", { id });
		findByCode(token).then(open, setError);
	}, [navigation, token, error, isFocused]);

	return <Loaded entry={{ error, reload: () => setError(null) }} />;
}
