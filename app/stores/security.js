import { accountService } from "../services/accounts";
import { account, ME, updateAccount } from "./account";
import { createServerCache } from "./server-cache";

/** By token. */
export const resetPreviews = createServerCache({ fetch: accountService.previewReset });

export const { changePassword, renewRecoveryCodes, resetPassword } = accountService;

export const changeEmail = (input) =>
	accountService.changeEmail(input).then((user) => updateAccount(() => ({ user })));

export const offerTwoFactor = () => accountService.enableTwoFactor({});

export const confirmTwoFactor = (input) =>
	accountService.enableTwoFactor(input).finally(() => account.invalidate(ME));

export const disableTwoFactor = (input) =>
	accountService.disableTwoFactor(input).then(() => account.reload(ME));
