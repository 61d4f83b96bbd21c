import moment from "moment";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import Viewfinder from "./Viewfinder";

// A browser's camera says that it is ready before its first frame has come.
async function capture(camera, triesLeft = 50) {
	try {
		return await camera.takePictureAsync({ imageType: "jpg", quality: 0.95 });
	} catch (error) {
		if (error.code !== "ERR_CAMERA_NOT_READY" || triesLeft === 0) throw error;
		await new Promise((resolve) => setTimeout(resolve, 100));
		return capture(camera, triesLeft - 1);
	}
}

export default function PhotoSheet({ onPhoto, onClose }) {
	const { t } = useTranslation();
	const camera = useRef(null);
	const [isReady, setIsReady] = useState(false);
	const [error, setError] = useState(null);
	const [take, isBusy] = useAction(async () => {
		const { uri } = await capture(camera.current);
		onClose();
		onPhoto({ uri, name: `${moment().format("YYYY-MM-DD HH.mm.ss")}.jpg`, mime: "image/jpeg" });
	}, setError);
	return (
		<Sheet
			title={t("Take a photo")}
			onClose={onClose}
			footer={
				isReady && (
					<Button
						grow
						kind="main"
						icon="camera"
						label={t("Capture")}
						isBusy={isBusy}
						onPress={take}
					/>
				)
			}
		>
			<Viewfinder cameraRef={camera} onCameraReady={() => setIsReady(true)} />
			<Banner look="error" text={error?.message} />
		</Sheet>
	);
}
