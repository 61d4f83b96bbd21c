import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSharing } from "../../hooks/common/useSharing";
import Button from "./Button";
import { Row } from "./Layout";

export default function ShareButtons({ text, copyLabel }) {
	const { t } = useTranslation();
	const { copy, share } = useSharing();
	const [copied, setCopied] = useState(null);
	const isCopied = copied === text;
	return (
		<Row wrap>
			<Button
				grow
				icon={isCopied ? "checkmark" : "copy-outline"}
				label={isCopied ? t("Copied") : copyLabel}
				onPress={async () => (await copy(text)) && setCopied(text)}
			/>
			{share ? (
				<Button grow icon="share-outline" label={t("Share")} onPress={() => share(text)} />
			) : null}
		</Row>
	);
}
