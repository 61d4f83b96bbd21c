import { createNavigatorFactory, useNavigationBuilder } from "@react-navigation/native";
import { useMemo } from "react";
import { Row } from "../components/ui/Layout";
import { View } from "../components/ui/primitives";
import { OpenCardContext } from "../hooks/shell/useOpenCardId";
import { useIsDesk } from "../hooks/theme/useTheme";
import { StackView } from "./navigators";
import OrderPane from "./OrderPane";
import { isOrder, OrderRouter, withRoutes } from "./orders";

const FILL = { flex: 1, alignItems: "stretch" };

/** A stack that, at a desk, draws its orders in a pane beside the other screens. */
export const createRootStack = createNavigatorFactory(function RootStack(options) {
	const { state, render, ...view } = useNavigationBuilder(OrderRouter, options);
	const { descriptors, navigation } = view;

	const orders = useIsDesk() ? state.routes.filter(isOrder) : [];
	const others = state.routes.filter((route) => !orders.includes(route));
	const open = orders.find((route) => route === state.routes.at(-1));

	const id = open?.params.id;
	const openCard = useMemo(() => id && { id, close: () => navigation.goBack() }, [id, navigation]);

	return render(
		<OpenCardContext value={openCard}>
			<Row gap="none" style={FILL}>
				<View style={FILL}>
					<StackView state={withRoutes(state, others)} {...view} />
				</View>
				{orders.map((route) => (
					<OrderPane key={route.key} route={route} isOpen={route === open} navigation={navigation}>
						{descriptors[route.key].render()}
					</OrderPane>
				))}
			</Row>
		</OpenCardContext>,
	);
});
