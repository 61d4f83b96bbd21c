// eslint-disable-next-line import/named -- the rule cannot follow this package's minified re-exports
import { prepareZXingModule } from "barcode-detector/ponyfill";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm?url";

/** The decoder would otherwise load itself from a public CDN. */
export function prepareQrDecoder() {
	prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
