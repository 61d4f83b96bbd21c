import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasLiveCamera } from "../../hooks/labels/useCamera";
import Viewfinder from "../camera/Viewfinder";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

const QR_ONLY = { barcodeTypes: ["qr"] };

export default function ScanButton({ onScanned }) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);

	if (!hasLiveCamera) return null;

	function take({ data }) {
		setIsOpen(false);
		onScanned(data);
	}

	return (
		<>
			<Button kind="quiet" icon="scan-outline" label={t("Scan")} onPress={() => setIsOpen(true)} />
			{isOpen && (
				<Sheet title={t("Scan")} onClose={() => setIsOpen(false)}>
					<Viewfinder barcodeScannerSettings={QR_ONLY} onBarcodeScanned={take} />
				</Sheet>
			)}
		</>
	);
}
