import { sendFile } from "./device/uploads";
import { authorization, http, apiSettings, settle, unreachable, withQuery } from "./http";

const STALL_TIME = 45_000;

// A link may name the server's public address, which is not always the one that this device reaches.
const pathOf = (attachment) => attachment.url.slice(attachment.url.indexOf("/files/"));

export const attachmentService = {
	list: (cardId) => http.get(`/cards/${cardId}/attachments`),
	addressOf: (attachment) => apiSettings.serverUrl + pathOf(attachment),
	download: (attachment) => http.download(pathOf(attachment)),

	/** Sends the file that is kept under `query.id`. A slow upload goes on, and a stalled one fails. */
	async upload(cardId, { mime, ...query }, onProgress) {
		const abort = new AbortController();
		let timer;
		const progressed = (share) => {
			clearTimeout(timer);
			timer = setTimeout(() => abort.abort(), STALL_TIME);
			onProgress(share);
		};
		progressed(0);
		const url = apiSettings.serverUrl + withQuery(`/cards/${cardId}/attachments`, query);
		const { status, body } = await sendFile(query.id, url, {
			mime,
			headers: authorization(),
			signal: abort.signal,
			onProgress: progressed,
		})
			.catch(() => Promise.reject(unreachable()))
			.finally(() => clearTimeout(timer));
		return settle(status, body);
	},
};
