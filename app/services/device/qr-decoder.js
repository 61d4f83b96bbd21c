// A phone's camera module reads codes itself.
export function prepareQrDecoder() {}
