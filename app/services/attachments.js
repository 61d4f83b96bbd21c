import { sendFile } from "./device/uploads";
import { apiSettings, authorization, http, settle, unreachable, withQuery } from "./http";

const STALL_TIME = 45_000;

// A link may name the server's public address, which is not always the one that this device reaches.
const pathOf = (attachment) => attachment.url.slice(attachment.url.indexOf("/files/"));

export const attachmentService = {
	list: (cardId) => http.get(`/cards/${cardId}/attachments`),
	copy: (cardId, ids) => http.post(`/cards/${cardId}/attachments/copies`, { attachment_ids: ids }),
	remove: (id) => http.delete(`/attachments/${id}`),
	addressOf: (attachment) => apiSettings.serverUrl + pathOf(attachment),
	thumbnailOf: (attachment) => `${attachmentService.addressOf(attachment)}&thumbnail=true`,

	/** Half a drawing must never pass for the whole. */
	async download(attachment) {
		const bytes = await http.download(pathOf(attachment));
		if (bytes.length !== attachment.size_bytes) throw unreachable();
		return bytes;
	},

	/** Sends the file that is kept under `query.id`. A slow upload goes on, and a stalled one fails. */
	async upload(cardId, { mime, ...query }, { token }, onProgress) {
		const abort = new AbortController();
		let timer;
		function progressed(share) {
			clearTimeout(timer);
			timer = setTimeout(() => abort.abort(), STALL_TIME);
			onProgress?.(share);
		}

		progressed(0);
		const url = apiSettings.serverUrl + withQuery(`/cards/${cardId}/attachments`, query);
		const reply = await sendFile(query.id, url, {
			mime,
			headers: authorization(token),
			signal: abort.signal,
			onProgress: progressed,
		})
			.catch(() => Promise.reject(unreachable()))
			.finally(() => clearTimeout(timer));

		if (!reply) throw Object.assign(new Error("The file is gone"), { reason: "file_lost" });
		return settle(reply.status, reply.body, token);
	},
};
