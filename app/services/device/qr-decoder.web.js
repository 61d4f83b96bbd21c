import { prepareZXingModule } from "barcode-detector/ponyfill";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm?url";

/** The decoder would otherwise load itself from a public CDN. */
export function prepareQrDecoder() {
	prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
