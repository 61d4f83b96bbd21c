import { accountService } from "../services/accounts";
import { account, ME } from "./account";

export const { changePassword, resetPassword } = accountService;

export const offerTwoFactor = () => accountService.enableTwoFactor({});

export const confirmTwoFactor = (input) =>
	accountService.enableTwoFactor(input).finally(() => account.invalidate(ME));

export const disableTwoFactor = (input) =>
	accountService.disableTwoFactor(input).then(() => account.reload(ME));
