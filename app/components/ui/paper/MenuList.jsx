import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Menu, Portal } from "react-native-paper";
import { RADIUS } from "../../../constants/Theme";
import { themedStyles } from "../../../hooks/theme/useTheme";
import Icon from "../Icon";
import { View } from "../primitives";
import Layer from "./Layer";

/** Opens under the `corner` of its button. */
export default function MenuList({ label, corner, items, onClose }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const anchor = useMemo(() => corner ?? { x: 0, y: 0 }, [corner]);

	return (
		<Layer label={label} onClose={onClose}>
			<Portal.Host>
				<Menu
					visible
					anchor={anchor}
					overlayAccessibilityLabel={t("Dismiss")}
					contentStyle={styles.menu}
					onDismiss={onClose}
				>
					<View role="menu" aria-label={label}>
						{items.map(({ label: title, icon, isDestructive, onPress }) => (
							<Menu.Item
								key={title}
								title={title}
								leadingIcon={
									icon && (() => <Icon name={icon} tone={isDestructive ? "late" : "muted"} />)
								}
								style={styles.item}
								titleStyle={[styles.title, isDestructive && styles.destructive]}
								onPress={() => {
									onClose();
									onPress();
								}}
							/>
						))}
					</View>
				</Menu>
			</Portal.Host>
		</Layer>
	);
}

const useStyles = themedStyles(({ colors, touch, type }) => ({
	menu: { borderRadius: RADIUS.md, borderWidth: 1, borderColor: colors.edge },
	item: { height: touch.other },
	title: { fontSize: type.body },
	destructive: { color: colors.late },
}));
