import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { inviteToken, labelToken } from "../../../rules/links.js";
import { environment } from "../../services/device/environment";
import { findByCode } from "../../stores/orders";
import { useAction } from "../common/useAction";

// The camera reports a code many times a second for as long as it is in view.
const SAME_CODE_PAUSE = 3_000;

export function useScanner() {
	const navigation = useNavigation();
	const last = useRef({});
	const [problem, setProblem] = useState(null);

	const [open] = useAction(async (text) => {
		const [token, invite] = [labelToken(text), inviteToken(text)];
		if (invite) return navigation.navigate("Invite", { token: invite });
		if (!token) return setProblem({ reason: "unknown_code" });
		const { card_id: id } = await findByCode(token);
		setProblem(null);
		environment.confirmByTouch();
		return navigation.navigate("Card", { id });
	}, setProblem);

	function onScanned({ data }) {
		if (data === last.current.data && Date.now() - last.current.at < SAME_CODE_PAUSE) return;
		last.current = { data, at: Date.now() };
		open(data);
	}

	return { onScanned, problem };
}
