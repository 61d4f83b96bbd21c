import BoardScreen from "../components/screens/BoardScreen";
import BoardsScreen from "../components/screens/BoardsScreen";
import { lazyScreen } from "./lazyScreen";

// Each route is `[path, screen]`. The board comes with the app, and the rest when it is wanted.

export const SIGNED_OUT = {
	SignIn: ["sign-in", lazyScreen(() => import("../components/screens/SignInScreen"))],
	SignUp: ["sign-up", lazyScreen(() => import("../components/screens/SignUpScreen"))],
};

export const SIGNED_IN = {
	Workshops: ["workshops", lazyScreen(() => import("../components/screens/WorkshopsScreen"))],
	Settings: ["settings", lazyScreen(() => import("../components/screens/SettingsScreen"))],
	TwoFactor: [
		"settings/two-factor",
		lazyScreen(() => import("../components/screens/TwoFactorScreen")),
	],
	Unsent: ["unsent", lazyScreen(() => import("../components/screens/UnsentScreen"))],
};

export const ALWAYS = {
	Enrol: ["station/:token", lazyScreen(() => import("../components/screens/EnrolScreen"))],
	Claim: ["account/:token", lazyScreen(() => import("../components/screens/ClaimScreen"))],
	Invite: ["invite/:token", lazyScreen(() => import("../components/screens/InviteScreen"))],
	ResetPassword: [
		"reset/:token",
		lazyScreen(() => import("../components/screens/ResetPasswordScreen")),
	],
};

export const BOARDS_TAB = {
	Boards: ["boards", BoardsScreen],
	Board: ["boards/:id", BoardScreen],
};

export const OTHER_TABS = {
	Workload: ["workload", lazyScreen(() => import("../components/screens/WorkloadScreen"))],
	Scan: ["scan", lazyScreen(() => import("../components/screens/ScanScreen"))],
	Messages: ["messages", lazyScreen(() => import("../components/screens/MessagesScreen"))],
	Inbox: ["inbox", lazyScreen(() => import("../components/screens/InboxScreen"))],
};

export const IN_WORKSHOP = {
	Card: ["cards/:id", lazyScreen(() => import("../components/screens/CardScreen"))],
	NewCard: [
		"boards/:boardId/new-order",
		lazyScreen(() => import("../components/screens/NewCardScreen")),
	],
	EditCard: ["cards/:id/edit", lazyScreen(() => import("../components/screens/EditCardScreen"))],
	Label: ["cards/:id/label", lazyScreen(() => import("../components/screens/LabelScreen"))],
	Code: ["q/:token", lazyScreen(() => import("../components/screens/CodeScreen"))],
	Finished: [
		"boards/:id/finished",
		lazyScreen(() => import("../components/screens/FinishedScreen")),
	],
	Orders: ["orders", lazyScreen(() => import("../components/screens/OrdersScreen"))],
	Search: ["search", lazyScreen(() => import("../components/screens/SearchScreen"))],
	Jobs: ["jobs", lazyScreen(() => import("../components/screens/JobsScreen"))],
	Conversation: [
		"messages/:id",
		lazyScreen(() => import("../components/screens/ConversationScreen")),
	],
	Menu: ["menu", lazyScreen(() => import("../components/screens/MenuScreen"))],
	MyHours: ["my-hours", lazyScreen(() => import("../components/screens/MyHoursScreen"))],
	Plan: ["plan", lazyScreen(() => import("../components/screens/PlanScreen"))],
	NewBoard: [
		"new-board",
		lazyScreen(() => import("../components/screens/admin/BoardEditorScreen")),
	],
	EditBoard: [
		"boards/:id/edit",
		lazyScreen(() => import("../components/screens/admin/BoardEditorScreen")),
	],
	Team: ["team", lazyScreen(() => import("../components/screens/admin/TeamScreen"))],
	Member: ["team/:id", lazyScreen(() => import("../components/screens/admin/MemberScreen"))],
	NewWorker: [
		"new-worker",
		lazyScreen(() => import("../components/screens/admin/NewWorkerScreen")),
	],
	NewInvite: [
		"new-invite",
		lazyScreen(() => import("../components/screens/admin/NewInviteScreen")),
	],
	Import: [
		"boards/:id/import",
		lazyScreen(() => import("../components/screens/admin/ImportScreen")),
	],
	Export: ["export", lazyScreen(() => import("../components/screens/admin/ExportScreen"))],
	Report: ["report", lazyScreen(() => import("../components/screens/admin/ReportScreen"))],
	ReportOrders: [
		"report/orders",
		lazyScreen(() => import("../components/screens/admin/ReportOrdersScreen")),
	],
};
